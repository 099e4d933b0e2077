import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { RoleGuess } from '@domain/backup/foreign-recipe';
import { Notice } from '@presentation/components/base/notice';
import { TextButton } from '@presentation/components/controls/text-button';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';

/** Offers Sort the lines for a page that was read from its text, and opens it at once if the guess is weak. */
export function RoleGuessNotice({ lines, isWeak }: RoleGuess): ReactNode {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const openLineSorter = (): void => navigation.navigate('SortLines', { origin: 'Import', lines });

  const reviewWeakGuess = useEffectEvent(() => {
    if (isWeak && isFocused) openLineSorter();
  });
  useEffect(() => reviewWeakGuess(), []);

  return (
    <Notice
      icon="document-text-outline"
      isQuiet={!isWeak}
      hasButtonsBelow
      message={isWeak ? strings.sortLines.weakPageGuess : strings.sortLines.pageGuess}
    >
      <TextButton label={strings.sortLines.title} color={isWeak ? 'warningText' : 'primary'} onPress={openLineSorter} />
    </Notice>
  );
}
