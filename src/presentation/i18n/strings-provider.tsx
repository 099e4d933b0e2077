import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LanguageStore } from '@application/settings/language-store';

import { CATALOGUES } from './strings';
import { StringsContext } from './use-strings';

interface Props {
  readonly languageStore: LanguageStore;
  readonly children: ReactNode;
}

export function StringsProvider({ languageStore, children }: Props): ReactNode {
  const { language } = useStore(languageStore);
  return <StringsContext value={CATALOGUES[language]}>{children}</StringsContext>;
}
