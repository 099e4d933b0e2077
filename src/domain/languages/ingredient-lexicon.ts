import mapValues from 'lodash/mapValues';

import { createPhraseIndex, createPhraseSet, type PhraseIndex, splitPhraseList } from '@domain/text/phrase-index';

import type { IngredientPhrases, IngredientWords, WordRoles } from './word-types/ingredient-words';
import { ENGLISH_WORDS } from './words/english';

export interface IngredientLexicon extends Readonly<Record<keyof IngredientPhrases, PhraseIndex>> {
  readonly roles: PhraseIndex<keyof WordRoles>;
  readonly endings: NonNullable<IngredientWords['endings']>;
  readonly remarks: IngredientWords['remarks'];
}

export function buildIngredientLexicon({ roles, phrases, endings = {}, remarks }: IngredientWords): IngredientLexicon {
  const roleEntries = Object.entries(roles).flatMap(([role, phraseList]) =>
    splitPhraseList(phraseList).map((phrase) => [phrase, role as keyof WordRoles] as const),
  );
  return {
    // English has every list.
    ...mapValues(ENGLISH_WORDS.ingredients.phrases, (_, name) =>
      createPhraseSet(phrases[name as keyof IngredientPhrases] ?? ''),
    ),
    roles: createPhraseIndex(roleEntries),
    endings,
    remarks,
  };
}
