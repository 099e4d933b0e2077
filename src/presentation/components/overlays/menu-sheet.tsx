import type { ReactNode } from 'react';

import { useServices } from '@presentation/hooks/use-services';

import { useOverlays } from './overlay-store';
import { Sheet } from './sheet';
import type { IconName } from '../base/icon';
import { ListRow } from '../controls/list-row';
import type { TouchableProps } from '../controls/touchable';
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

interface MenuItemProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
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

export interface Choices<Value extends string> {
  readonly title: string;
  readonly values: readonly Value[];
  readonly labels: Readonly<Record<Value, string>>;
}

interface ChoiceSheetProps<Value extends string> extends Choices<Value> {
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
}

/** A menu of radio buttons. */
export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>): ReactNode {
  const { title, values, labels, selectedValue, onSelect } = props;
  return (
    <MenuSheet title={title}>
      {values.map((value) => (
        <MenuItem
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          label={labels[value]}
          icon={value === selectedValue ? 'checkmark-circle' : 'ellipse-outline'}
          onPress={() => onSelect(value)}
        />
      ))}
    </MenuSheet>
  );
}
