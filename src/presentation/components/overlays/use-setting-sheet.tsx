import { APPEARANCES } from '@domain/device/appearance';
import { UNIT_SYSTEMS } from '@domain/measures/amount-view';
import { SORT_ORDERS } from '@domain/recipes/sort-order';
import { LANGUAGE_CHOICES, type Settings } from '@domain/settings/settings';
import { useSetting } from '@presentation/hooks/use-setting';
import { LANGUAGE_NAMES, type Strings } from '@presentation/i18n/strings';
import { useStrings } from '@presentation/i18n/use-strings';

import { type Choices, ChoiceSheet } from './menu-sheet';
import { useOverlays } from './overlay-store';

type ChoiceKey = 'sortOrder' | 'appearance' | 'language' | 'unitSystem';

function getChoices<Key extends ChoiceKey>(settingKey: Key, strings: Strings): Choices<Settings[Key]> {
  const choicesByKey: { readonly [Name in ChoiceKey]: Choices<Settings[Name]> } = {
    sortOrder: { title: strings.grid.sort, values: SORT_ORDERS, labels: strings.grid.sortOrders },
    appearance: { title: strings.settings.appearance, values: APPEARANCES, labels: strings.settings.appearances },
    language: {
      title: strings.settings.language,
      values: LANGUAGE_CHOICES,
      labels: { system: strings.settings.systemLanguage, ...LANGUAGE_NAMES },
    },
    unitSystem: { title: strings.scaling.units, values: UNIT_SYSTEMS, labels: strings.scaling.unitSystems },
  };
  return choicesByKey[settingKey];
}

/** Returns the label of a setting's value, and a function that opens its sheet. `onChosen` may open another sheet. */
export function useSettingSheet<Key extends ChoiceKey>(
  settingKey: Key,
  onChosen?: () => void,
): { valueLabel: string; openChoices: () => void } {
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const [value, setValue] = useSetting(settingKey);
  const choices = getChoices(settingKey, strings);

  function chooseValue(newValue: Settings[Key]): void {
    setValue(newValue);
    onChosen?.();
  }

  return {
    valueLabel: choices.labels[value],
    openChoices: () => openSheet(<ChoiceSheet {...choices} selectedValue={value} onSelect={chooseValue} />),
  };
}
