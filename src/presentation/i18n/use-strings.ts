import { createContext, use } from 'react';

import { englishStrings, type Strings } from './catalogues/english';

export const StringsContext = createContext<Strings>(englishStrings);

/** Returns the catalogue of the interface language. A function outside a component takes it as a parameter. */
export function useStrings(): Strings {
  return use(StringsContext);
}
