import { type ReactNode, useState } from 'react';

import { type DocumentLine, LINE_ROLES, type LineRole } from '@domain/parsing/document/lines/text-line';
import { SegmentedControl } from '@presentation/components/controls/segmented-control';
import { RowGroup } from '@presentation/components/layout/row-group';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useStrings } from '@presentation/i18n/use-strings';

import { RoleRow } from './sorter-rows';

const ROLE_SCOPES = ['line', 'remainingLines'] as const;

export type RoleScope = (typeof ROLE_SCOPES)[number];

interface Props {
  readonly line: DocumentLine;
  readonly onSelect: (role: LineRole, scope: RoleScope) => void;
}

export function LineRoleSheet({ line, onSelect }: Props): ReactNode {
  const { scopes, roles, roleHelp } = useStrings().sortLines;
  const { closeSheet } = useOverlays();
  const [scope, setScope] = useState<RoleScope>('line');
  const segments = ROLE_SCOPES.map((value) => ({ value, label: scopes[value] }));

  function selectRole(role: LineRole): void {
    closeSheet();
    onSelect(role, scope);
  }

  return (
    <Sheet
      title={line.textWithMarker}
      header={<SegmentedControl segments={segments} selectedValue={scope} onSelect={setScope} />}
    >
      <RowGroup>
        {LINE_ROLES.map((role) => (
          <RoleRow
            key={role}
            role="radio"
            aria-label={roles[role]}
            aria-checked={role === line.role}
            accessibilityHint={roleHelp[role]}
            lineRole={role}
            text={roleHelp[role]}
            variant="caption"
            color="mutedText"
            onPress={() => selectRole(role)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
