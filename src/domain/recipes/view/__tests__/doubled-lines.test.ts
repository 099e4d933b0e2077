import type { Language } from '@domain/languages/language';
import { formatIngredientLine } from '@domain/parsing/ingredient-line/format-ingredient';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';

import { getShownIngredient } from '../shown-ingredient';

function doubleLine(line: string, language: Language) {
  const view = { language, region: null, scaleFactor: 2, unitSystem: 'asWritten' } as const;
  return formatIngredientLine(getShownIngredient(parseIngredientLine(line, language), view));
}

describe('a doubled ingredient line', () => {
  it.each([
    ['en', 'a cup and a half of flour', '3 cups flour'],
    ['en', '1¹⁄₂ cups milk', '3 cups milk'],
    ['en', '２００ g flour', '400 g flour'],
    ['en', '2 eggs plus 2 whites', '4 eggs plus 4 whites'],
    ['en', 'seven grain bread', 'seven grain bread'],
    ['en', 'two cheese blend', 'two cheese blend'],
    ['en', '1 scant 1/4 cup oats', '½ scant cup oats'],
    ['en', '▢ 1 can beans (15 oz)', '2 cans beans (15 oz)'],
    ['en', '1 liter water', '2 liters water'],
    ['de', '1 Liter Wasser', '2 Liter Wasser'],
    ['de', 'Abrieb einer Zitrone', 'Abrieb von 2 Zitronen'],
    ['de', 'je 1 TL Salz und Pfeffer', 'je 2 TL Salz und Pfeffer'],
    ['fr', 'un litre et demi de lait', '3 litres de lait'],
    ['fr', '1 kg 500 de pommes', '3 kg de pommes'],
    ['fr', "une douzaine d'huîtres", '24 huîtres'],
    ['fr', "le jus d'un citron", 'le jus de 2 citrons'],
    ['fr', 'quatre épices', 'quatre épices'],
    ['fr', 'mélange 5 baies', 'mélange 5 baies'],
    ['es', 'un cuarto de litro de leche', '½ litro de leche'],
    ['es', 'un par de huevos', '4 huevos'],
    ['en', '1" ginger', '2" ginger'],
    ['en', 'six pack of beer', 'six pack of beer'],
    ['de', 'dreizehn Oliven', '26 Oliven'],
    ['it', 'un bicchiere e mezzo di latte', '3 bicchieri di latte'],
    ['nl', '250 gram bloem', '500 gram bloem'],
    ['it', 'gr. 200 di farina', '400 gr. di farina'],
    ['de', '1/16 l Rum', '⅛ l Rum'],
    ['en', '2 à 3 carottes', '4–6 carottes'],
    ['fr', 'un demi-citron', '1 citron'],
    ['fr', '1 c.s de miel', '2 c.s de miel'],
    ['es', "1'5 kg de pollo", '3 kg de pollo'],
    ['de', "1'200 g Mehl", '2400 g Mehl'],
    ['fr', '1kg500 moules', '3 kg moules'],
    ['es', '2 c/s de aceite', '4 c/s de aceite'],
  ] as const)('reads the amount of the %s line "%s"', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['en', '2/3 cloves garlic', '4–6 cloves garlic'],
    ['en', '4/5 ripe plums', '8–10 ripe plums'],
    ['en', '8/10 sage leaves', '16–20 sage leaves'],
    ['en', '10/12 radishes', '20–24 radishes'],
    ['fr', '3/4 pommes de terre', '6–8 pommes de terre'],
    ['it', '2/3 cucchiai di olio', '4–6 cucchiai di olio'],
    ['it', '300/350 g di farina', '600–700 g di farina'],
  ] as const)('reads the slash of the %s line "%s" as a range', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['2/3 cups milk', '1⅓ cups milk'],
    ['3/4 teaspoons salt', '1½ teaspoons salt'],
    ['3/4 can lentils', '1½ cans lentils'],
    ['3/4 l stock', '1½ l stock'],
    ['3/4 onion', '1½ onions'],
    ['¾ cloves garlic', '1½ cloves garlic'],
  ])('reads a fraction in "%s"', (line, expected) => {
    expect(doubleLine(line, 'en')).toBe(expected);
  });

  it.each([
    ['es', 'taza y media de harina', '3 tazas de harina'],
    ['es', 'kilo y medio de patatas', '3 kilos de patatas'],
    ['es', '1 taza y 1/2 de leche', '3 tazas de leche'],
    ['es', '2 cebollas y media', '5 cebollas'],
    ['fr', '1 verre 1/2 de lait', '3 verres de lait'],
  ] as const)('adds the half of the %s line "%s"', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['en', '2 large 300 g potatoes', '4 large 300 g potatoes'],
    ['en', 'Tuna (5 oz), 2 cans', '4 cans Tuna (5 oz)'],
    ['en', '1-15oz can pinto beans', '2 cans pinto beans (15oz)'],
    ['en', '4 salmon fillets of 150 g', '8 salmon fillets of 150 g'],
    ['de', '500 g Rindfleisch, in Würfeln von 30 g', '1000 g Rindfleisch, in Würfeln von 30 g'],
    ['fr', '4 pavés de saumon de 150 g', '8 pavés de saumon de 150 g'],
    ['en', '4 salmon fillets (6 oz)', '8 salmon fillets (6 oz)'],
    ['es', '2 yogures de 125 g', '4 yogures de 125 g'],
    ['nl', '2 kipfilets van ca. 150 g', '4 kipfilets van ca. 150 g'],
  ] as const)('keeps the weight of one piece in the %s line "%s"', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['en', '100 g pasta per person'],
    ['en', '1 tsp (5 g) salt per litre of water'],
    ['en', '1 tbsp oil per 500 g meat'],
    ['en', '1 part vinegar to 3 parts oil'],
    ['de', '1 Ei pro Person'],
    ['it', '80 g di riso a persona'],
  ] as const)('keeps the rate in the %s line "%s"', (language, line) => {
    expect(doubleLine(line, language)).toBe(line);
  });

  it.each([
    ['400 g pasta (100 g per person)', '800 g pasta (100 g per person)'],
    ['1 tsp salt as per taste', '2 tsp salt as per taste'],
    ['1 kg steaks, each 250 g', '2 kg steaks, each 250 g'],
  ])('scales the total of "%s", which is no rate', (line, expected) => {
    expect(doubleLine(line, 'en')).toBe(expected);
  });

  it.each([
    ['500 g apples (about 3 medium-sized)', '1000 g apples (about 6 medium-sized)'],
    ['1 kg chicken thighs (about 8 thighs)', '2 kg chicken thighs (about 16 thighs)'],
    ['4 (800 g) chicken breasts', '8 (1600 g) chicken breasts'],
    ['zest of 2 limes and juice of 1', 'zest of 4 limes and juice of 2'],
    ['3 tbsp butter, plus 1 for the pan', '6 tbsp butter, plus 2 for the pan'],
    ['1 kg pork ribs (about 1 rack)', '2 kg pork ribs (about 2 racks)'],
    ['6 (2 pounds) plums', '12 (4 pounds) plums'],
    ['2 leeks, cut into rings and tossed with 1 tsp oil', '4 leeks, cut into rings and tossed with 2 tsp oil'],
    ['3 peppers (2 red, 1 green)', '6 peppers (4 red, 2 green)'],
    ['1 tbsp sugar (or 2)', '2 tbsp sugar (or 4)'],
    ['300 g leeks (2)', '600 g leeks (4)'],
    ['3 limes, 2 juiced, 1 thinly sliced', '6 limes, 4 juiced, 2 thinly sliced'],
    ['5cm/2in ginger', '10 cm (4 in) ginger'],
    ['2 (30 ml) tablespoons honey', '4 tablespoons (60 ml) honey'],
    ['1 tbsp rub (or 1 tsp each cumin and paprika)', '2 tbsp rub (or 2 tsp each cumin and paprika)'],
  ])('scales the second amount of "%s"', (line, expected) => {
    expect(doubleLine(line, 'en')).toBe(expected);
  });

  it.each([
    ['en', '80/20 ground beef, 1 lb', '80/20 ground beef, 2 lb'],
    ['en', '16/20 prawns, 1 lb', '16/20 prawns, 2 lb'],
    ['en', '200 g T45 flour (or 55)', '400 g T45 flour (or 55)'],
    ['it', '300 g di farina 0 o 1', '600 g di farina 0 o 1'],
    ['es', '200 g de queso rallado 4 quesos', '400 g de queso rallado 4 quesos'],
    ['en', '500 g prawns (21-25)', '1000 g prawns (21-25)'],
    ['fr', '50 g de beurre 1/2 sel', '100 g de beurre 1/2 sel'],
  ] as const)('keeps the grade in the %s line "%s"', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['de', '1 kleines Ei', '2 kleine Eier'],
    ['fr', '1 petit oignon', '2 petits oignons'],
    ['es', '1 cebolla grande picada', '2 cebollas grandes picadas'],
    ['it', '1 uovo intero', '2 uova intere'],
    ['de', '1 kleines Glas Kapern', '2 kleine Gläser Kapern'],
    ['fr', '1 grosse boîte de tomates', '2 grosses boîtes de tomates'],
    ['es', '1 cucharada rasa de sal', '2 cucharadas rasas de sal'],
    ['nl', '1 groot ei', '2 grote eieren'],
  ] as const)('makes the adjectives of the %s line "%s" agree', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['en', '1 recipe pie crust', '2 recipes pie crust'],
    ['en', '1 rack baby back ribs', '2 racks baby back ribs'],
    ['en', '1 herring fillet', '2 herring fillets'],
    ['en', '1 plum or beef tomato', '2 plum or beef tomatoes'],
    ['en', '1 green chile—seeded', '2 green chiles, seeded'],
    ['en', '1 cup dried beans or one 15-oz can beans', '2 cups dried beans or 2 × 15-oz cans beans'],
    ['es', '1 cebolla y media', '3 cebollas'],
    ['fr', '1 pâte feuilletée', '2 pâtes feuilletées'],
    ['it', '1 rotolo di pasta sfoglia', '2 rotoli di pasta sfoglia'],
  ] as const)('makes the counted noun of the %s line "%s" agree', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['en', 'small pack basil', '2 small packs basil'],
    ['en', 'tin smoked mussels', '2 tins smoked mussels'],
    ['de', 'Dose Mais', '2 Dosen Mais'],
    ['nl', 'teentje knoflook', '2 teentjes knoflook'],
    ['en', 'Can of sweetcorn', '2 cans sweetcorn'],
    ['en', 'small bunch of coriander, chopped', '2 small bunches coriander, chopped'],
    ['en', 'A couple of carrots', '4 carrots'],
    ['en', 'Ginger - 1 inch piece', '2 pieces Ginger (1 inch)'],
    ['de', 'Bund Petersilie', '2 Bund Petersilie'],
    ['de', 'Mark einer Vanilleschote', 'Mark von 2 Vanilleschoten'],
  ] as const)('doubles the implied count of the %s line "%s"', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    'Pinch of salt',
    'Sprigs of mint',
    'St. Agur cheese',
    'sheet gelatine',
    'tin foil',
    'bottle gourd',
    'Can be made with honey',
    'ml of milk',
  ])('implies no count in "%s"', (line) => {
    expect(doubleLine(line, 'en')).toBe(line);
  });

  it.each([
    ['a teaspoon or two of honey', '2–4 teaspoons honey'],
    ['1 tbsp or 2 of cream', '2–4 tbsp cream'],
    ['1 tsp or 2 garlic cloves', '2 tsp or 4 garlic cloves'],
  ])('reads an upper bound after the unit of "%s" only if it has no noun', (line, expected) => {
    expect(doubleLine(line, 'en')).toBe(expected);
  });

  it.each([
    ['(3) leeks', '6 leeks'],
    ['(2) 15 oz cans lentils', '4 cans lentils (15 oz)'],
    ['Shallot – 1 no., sliced', '2 Shallots, sliced'],
    ['1/2 doz. oysters', '12 oysters'],
    ['¼. cup kefir', '½ cup kefir'],
  ])('scales the count of "%s"', (line, expected) => {
    expect(doubleLine(line, 'en')).toBe(expected);
  });

  it.each([
    ['en', 'thumb-sized piece of galangal', '2 thumb-sized pieces galangal'],
    ['de', '1 gr. Glas Kirschen', '2 gr. Gläser Kirschen'],
    ['de', '700 gr. Glas Kirschen', '2 Gläser Kirschen (700 gr.)'],
  ])('separates a size from the unit that is spelt like it in %s: "%s"', (language, line, expected) => {
    expect(doubleLine(line, language)).toBe(expected);
  });

  it.each([
    ['400g tin lentils x 2, drained', '4 tins lentils (400g), drained'],
    ['150g cod fillets (x4)', '8 x 150g cod fillets'],
    ['2 (15) ounce cans lentils', '4 cans lentils (15 ounce)'],
    ['1–12 oz jar olives', '2 jars olives (12 oz)'],
  ])('tells the count from the size in "%s"', (line, expected) => {
    expect(doubleLine(line, 'en')).toBe(expected);
  });

  it('reads no count in the sides of a piece', () => {
    expect(doubleLine('1 lb pastry sheets 4 x 6', 'en')).toBe('2 lb pastry sheets 4 x 6');
  });

  it.each([
    ['2 inch ginger (5 cm)', '4 inches ginger (10 cm)'],
    ['2 inch ginger, sliced (3 mm)', '4 inches ginger, sliced (3 mm)'],
  ])('scales a second length in "%s" only if it restates the first', (line, expected) => {
    expect(doubleLine(line, 'en')).toBe(expected);
  });

  it('scales every share of a count', () => {
    expect(doubleLine('3 limes, 2 juiced, 1 left whole', 'en')).toBe('6 limes, 4 juiced, 2 left whole');
  });

  it.each(['80 g rice, per person', '80 g rice (per person)'])('keeps the rate in the note of "%s"', (line) => {
    expect(doubleLine(line, 'en')).toBe(line);
  });

  it('keeps the size number of a can', () => {
    expect(doubleLine('1 #10 can peaches', 'en')).toContain('2 #10 can');
  });

  it.each([
    ['tsp cumin', 'not scaled'],
    ['(2) salt', 'not scaled'],
    ['gram flour', undefined],
  ])('gives "%s" the mark %p', (line, expectedMark) => {
    const view = { language: 'en', region: null, scaleFactor: 2, unitSystem: 'asWritten', unscaledMark: 'not scaled' };
    expect(getShownIngredient(parseIngredientLine(line, 'en'), view).unscaledMark).toBe(expectedMark);
  });

  it('keeps the definition of a unit', () => {
    expect(doubleLine('1 cup rice (1 cup = 250 ml)', 'en')).toBe('2 cups rice (1 cup = 250 ml)');
  });

  it('keeps an approximation before its amount', () => {
    expect(doubleLine('Up to 100 ml milk', 'en')).toBe('up to 200 ml milk');
  });

  it('keeps a count apart from the size after it', () => {
    expect(doubleLine('1 3 kg goose', 'en')).toMatch(/^2 × 3 kg /);
  });
});
