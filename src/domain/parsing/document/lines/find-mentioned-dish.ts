import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';

import { MAX_SAMPLE_LENGTH } from './line-tokens';
import { isGreeting } from './line-wording';
import { containsPhrase, countPhraseWords, listWords } from './phrases';

const MAX_DISH_WORD_COUNT = 5;

/** Returns the dish that a greeting names, such as "Brownies" for "Here's the recipe for the brownies". */
export function findMentionedDish(text: string): string | undefined {
  const words = listWords(text.slice(0, MAX_SAMPLE_LENGTH));
  if (!isGreeting(text, words)) return undefined;
  for (const index of range(words.length).reverse()) {
    const startIndex = index + countPhraseWords(words, 'dishOpeners', index);
    const closerIndex = words.findIndex(
      (_word, otherIndex) => otherIndex > startIndex && countPhraseWords(words, 'dishClosers', otherIndex) > 0,
    );
    const isAnnounced = closerIndex !== -1 || countPhraseWords(words, 'titleLabels', index) > 0;
    const [name = ''] = text
      .slice(words[startIndex]?.start ?? text.length, words[closerIndex]?.start)
      .split(/[:.,!?]/, 1);
    const nameWords = listWords(name);
    const isName =
      nameWords.length > 0 && nameWords.length <= MAX_DISH_WORD_COUNT && !containsPhrase(nameWords, 'narrativeWords');
    if (startIndex > index && isAnnounced && isName) return upperFirst(name.trim());
  }
  return undefined;
}
