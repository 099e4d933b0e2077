import type { Language } from '@domain/languages/language';
import { removeSeparators } from '@domain/text/lookup-key';

import type { FoodMention } from './food';
import { createPhrase, findLongestEntry, type Phrase, skipPluralMarker } from './phrase';
import { readCompound } from './split-compound';

const MIN_WORD_PART_LENGTH = 3;

/** Returns whether words spell a one-word name by chance, as "poire au" and "Sahne steif" do, unlike "corn starch". */
function isAccidentalJoin({ keys, lexicon }: Phrase, { name, startIndex, endIndex }: FoodMention): boolean {
  if (endIndex === startIndex + 1 || removeSeparators(name.singular) !== name.singular) return false;
  return keys
    .slice(startIndex, endIndex)
    .some((key) => (key !== '' && key.length < MIN_WORD_PART_LENGTH) || lexicon.getKeys('nameEndWords').has(key));
}

function readName(phrase: Phrase, startIndex: number, maxWordCount?: number): FoodMention | null {
  const entry = findLongestEntry(phrase.foodIndex, phrase.keys, startIndex, maxWordCount);
  if (!entry) return null;
  const mention = { food: entry.value.food, name: entry.value.name, startIndex, endIndex: entry.endIndex };
  return isAccidentalJoin(phrase, mention) ? readName(phrase, startIndex, entry.endIndex - startIndex - 1) : mention;
}

/** Returns whether the name only describes another food: "sugar-free", "low-fat", "Hühner- oder Gemüsebrühe". */
function isAdjectival({ words, keys, lexicon }: Phrase, { startIndex, endIndex }: FoodMention): boolean {
  // A hyphen has an empty key.
  const nextKey = keys[keys[endIndex] === '' ? endIndex + 1 : endIndex] ?? '';
  if (lexicon.getKeys('modifierSuffixes').has(nextKey)) return true;
  const hasSuspendedHyphen =
    words[endIndex] === '-' && (nextKey === ',' || lexicon.getKeys('coordinators').has(nextKey));
  if (hasSuspendedHyphen && lexicon.words.hasCompounds) return true;
  const previousIndex = keys[startIndex - 1] === '' ? startIndex - 2 : startIndex - 1;
  return previousIndex >= 0 && (findLongestEntry(lexicon.qualifiers, keys, previousIndex)?.endIndex ?? 0) >= endIndex;
}

export function scanMentions(phrase: Phrase): FoodMention[] {
  const mentions: FoodMention[] = [];
  let index = 0;
  while (index < phrase.keys.length) {
    const mention = phrase.keys[index] === '' ? null : (readName(phrase, index) ?? readCompound(phrase, index));
    if (mention && !isAdjectival(phrase, mention)) {
      mentions.push({ ...mention, endIndex: skipPluralMarker(phrase, mention.endIndex) });
    }
    index = mention?.endIndex ?? index + 1;
  }
  return mentions;
}

/**
 * Returns every food that `words` name, in order, each by its longest name. `words` are the keys of tokens, symbols
 * included. No name spans a punctuation mark.
 */
export function findFoodMentions(words: readonly string[], language: Language): FoodMention[] {
  return scanMentions(createPhrase(words, language));
}
