import type { Language } from '@domain/languages/language';

import { inflectFoodName } from '../inflect-food-name';
import { matchFood } from './match-food';

describe('inflectFoodName', () => {
  it.each<[Language, string, string]>([
    ['en', 'bay leaf', 'bay leaves'],
    ['en', 'Cherry Tomato', 'Cherry Tomatoes'],
    ['en', 'EGG', 'EGGS'],
    ['en', 'Leg of Lamb', 'Legs of Lamb'],
    ['de', 'Ei', 'Eier'],
    ['de', 'Apfel', 'Äpfel'],
    ['de', 'Bratapfel', 'Bratäpfel'],
    ['de', 'brauner Champignon', 'braune Champignons'],
    ['fr', 'oignon rouge', 'oignons rouges'],
    ['fr', 'pomme de terre', 'pommes de terre'],
    ['fr', 'jaune d’oeuf', 'jaunes d’oeuf'],
    ['es', 'limón', 'limones'],
    ['it', 'uovo', 'uova'],
    ['nl', 'tomaat', 'tomaten'],
  ])('converts %s "%s" to "%s" and back', (language, singular, plural) => {
    expect(inflectFoodName(singular, matchFood(singular, language), 'plural')).toBe(plural);
    expect(inflectFoodName(plural, matchFood(plural, language), 'singular')).toBe(singular);
  });

  it('converts both nouns of "jaunes d’œufs" to the singular', () => {
    expect(inflectFoodName('jaunes d’œufs', matchFood('jaunes d’œufs', 'fr'), 'singular')).toBe('jaune d’œuf');
  });

  it.each<[Language, string]>([
    ['en', 'eggs'],
    ['de', 'Zwiebel(n)'],
    ['de', 'Apfelringe'],
  ])('gives %s "%s" no further plural', (language, text) => {
    expect(inflectFoodName(text, matchFood(text, language), 'plural')).toBe(text);
  });
});
