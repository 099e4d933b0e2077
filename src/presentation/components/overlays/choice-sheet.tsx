import type { ReactNode } from 'react';

import { UNIT_SYSTEMS } from '@domain/amounts/amount-view';
import { SORT_ORDERS } from '@domain/recipes/recipe-search';
import { APPEARANCES, type Settings } from '@domain/settings/settings';
import { useSetting } from '@presentation/hooks/use-setting';
import { strings } from '@presentation/i18n/strings';

import { MenuSheet } from './menu-sheet';
import { useOverlays } from './overlay-store';
import { ListRow } from '../controls/list-row';

type ChoiceKey = 'sortOrder' | 'appearance' | 'unitSystem';

interface Choices<Value extends string> {
  readonly title: string;
  readonly values: readonly Value[];
  readonly labels: Readonly<Record<Value, string>>;
}

const CHOICES: { readonly [Key in ChoiceKey]: Choices<Settings[Key]> } = {
  sortOrder: { title: strings.grid.sort, values: SORT_ORDERS, labels: strings.grid.sortOrders },
  appearance: { title: strings.settings.appearance, values: APPEARANCES, labels: strings.settings.appearances },
  unitSystem: { title: strings.scaling.units, values: UNIT_SYSTEMS, labels: strings.scaling.unitSystems },
};

function ChoiceSheet<Key extends ChoiceKey>({ settingKey }: { readonly settingKey: Key }): ReactNode {
  const { closeSheet } = useOverlays();
  const [selectedValue, setValue] = useSetting(settingKey);
  const choices: Choices<Settings[Key]> = CHOICES[settingKey];

  return (
    <MenuSheet title={choices.title}>
      {choices.values.map((value) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          label={choices.labels[value]}
          icon={value === selectedValue ? 'checkmark-circle' : 'ellipse-outline'}
          onPress={() => {
            closeSheet();
            setValue(value);
          }}
        />
      ))}
    </MenuSheet>
  );
}

/** Returns the label of a setting's value, and a function that opens the sheet that changes it. */
export function useSettingSheet<Key extends ChoiceKey>(
  settingKey: Key,
): { valueLabel: string; openChoices: () => void } {
  const { openSheet } = useOverlays();
  const [value] = useSetting(settingKey);
  const choices: Choices<Settings[Key]> = CHOICES[settingKey];
  return { valueLabel: choices.labels[value], openChoices: () => openSheet(<ChoiceSheet settingKey={settingKey} />) };
}
