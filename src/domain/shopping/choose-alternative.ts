import { STAPLE_FOOD_IDS } from '@domain/foods/catalogue/staples';
import { getProductKey } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';
import { findTextFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { createTokenLine, type TokenLine } from '@domain/parsing/tokens/token-line';

/** Returns no text if `line` offers no choice. A comma separates alternatives only after a food. */
function splitAlternatives(line: TokenLine): string[] {
  const isLink = (index: number): boolean =>
    line.hasAt(index, '/') ? line.isWord(index - 1) : line.hasAt(index, 'alternativeWords');
  if (!line.tokens.some((_, index) => isLink(index))) return [];
  return line
    .split((index) => isLink(index) || (line.hasAt(index, ',') && line.hasFoodBefore(index)))
    .map((alternative) => alternative.getText());
}

/**
 * Returns one of the products that `name` offers, in full: "chicken stock" for "chicken or vegetable stock". Returns
 * `name` if it offers no choice, or if its first food may be a modifier, as in "duck or goose legs".
 */
export function chooseAlternative(name: string, language: Language): string {
  const [firstText, ...laterTexts] = splitAlternatives(createTokenLine(name, language));
  const [secondText] = laterTexts;
  if (firstText === undefined || secondText === undefined) return name;
  const product = findTextFood(name, language);
  if (product === null) return name;

  const { id, aisle, category, isLiquid } = product.food;
  // Water is not bought, so "water or stock" is stock.
  if (isLiquid && STAPLE_FOOD_IDS.includes(id))
    return laterTexts.findLast((text) => findTextFood(text, language)) ?? name;
  // A liquid or a fat is no modifier.
  const isHeadNoun = category === 'fat' || isLiquid;
  // In "pork belly or shoulder", the alternatives share a modifier.
  const modifier = firstText.slice(0, firstText.lastIndexOf(' ') + 1);
  const isFirstComplete = laterTexts.every((text) =>
    [text, modifier + text]
      .map((fullText) => findTextFood(fullText, language))
      .some((match) => match && getProductKey(match) === match.food.id && (isHeadNoun || match.food.aisle === aisle)),
  );
  const sharedNoun = secondText.slice(secondText.lastIndexOf(' ') + 1);
  const candidates = [...(isFirstComplete ? [firstText] : []), `${firstText} ${sharedNoun}`, ...laterTexts];
  const alternative = candidates.find((text) => {
    const match = findTextFood(text, language);
    return match?.food === product.food && match.state === product.state;
  });
  return alternative ?? name;
}
