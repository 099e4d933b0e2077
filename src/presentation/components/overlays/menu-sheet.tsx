import type { ReactNode } from 'react';

import { useServices } from '@presentation/hooks/use-services';

import { useOverlays } from './overlay-store';
import { Sheet } from './sheet';
import type { IconName } from '../base/icon';
import { ListRow } from '../controls/list-row';
import { RowGroup } from '../layout/row-group';

interface MenuSheetProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function MenuSheet({ title, children }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title}>
      <RowGroup>{children}</RowGroup>
    </Sheet>
  );
}

interface MenuItemProps {
  readonly label: string;
  readonly icon: IconName;
  readonly help?: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void | Promise<void>;
}

/** Closes its sheet, then calls `onPress`, which may open another. A rejection is shown to the user. */
export function MenuItem({ onPress, ...rowProps }: MenuItemProps): ReactNode {
  const { closeSheet } = useOverlays();
  const { reportError } = useServices();
  return (
    <ListRow
      {...rowProps}
      onPress={() => {
        closeSheet();
        Promise.resolve(onPress()).catch(reportError);
      }}
    />
  );
}
