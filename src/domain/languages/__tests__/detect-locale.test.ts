import { detectLanguage, detectLocale } from '../detect-locale';

describe('detectLanguage', () => {
  it.each([
    ['Die Zwiebeln in etwas Butter anbraten', 'de'],
    ['Faire revenir les oignons dans le beurre', 'fr'],
    ['Sofreír la cebolla con un poco de aceite', 'es'],
    ['Rosolare la cipolla nel burro', 'it'],
    ['Fruit de ui in een beetje boter', 'nl'],
    ['2 tbsp dulce de leche, for the top', 'en'],
    ['', 'en'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(detectLanguage(text)).toBe(expected);
  });
});

describe('detectLocale', () => {
  it.each([
    ['double cream and caster sugar', null, 'uk'],
    ['thickened cream and caster sugar', null, 'au'],
    ['heavy cream', null, 'us'],
    ['milk', 'https://recipes.example.com.au/scones', 'au'],
    ['milk', 'Gran', null],
    ['caster sugar and cornstarch', null, null],
  ])('gives "%s" from %s the region %s', (text, source, expected) => {
    expect(detectLocale(text, source).region).toBe(expected);
  });
});
