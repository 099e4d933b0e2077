import { annotateText } from './step-annotations';

describe('a doubled step beside its ingredient list', () => {
  it.each([
    ['Place 1 tbsp ricotta on a wrapper.', ['250 g ricotta']],
    ['Fill a pepper with 50 g rice.', ['4 peppers', '200 g rice']],
    ['Eine Tortilla mit 25 g Käse bestreuen.', ['8 Tortillas', '200 g Käse']],
    ['Déposer 25 g de chèvre sur une feuille de brick.', ['8 feuilles de brick', '200 g de chèvre']],
    ['Poner 20 g de atún en el centro de una oblea.', ['240 g de atún']],
    ['Spalmare 30 g di ricotta su una crespella.', ['240 g di ricotta']],
    ['Beleg een wrap met 25 g kaas.', ['8 wraps', '200 g kaas']],
  ])('keeps the amount for one of many pieces: "%s"', (text, lines) => {
    expect(annotateText(text, 'asWritten', 2, lines)).toBe(text);
  });

  it.each([
    ['Spread 3 tbsp{6 tbsp} jam over the pancake.', ['3 tbsp jam']],
    ['Slice a{2} large onion.', ['1 onion']],
    ['Add the 12{24} shrimp.', ['12 shrimp']],
    ['Rinse 200 g{400 g} rice. Repeat twice.', ['200 g rice']],
    ['Add enough water to cover (1 cup{2 cups}).', ['1 cup water']],
    ['Émincer un{2} oignon dans le beurre.', ['1 oignon']],
  ])('scales an amount that equals the listed one: "%s"', (expected, lines) => {
    expect(annotateText(expected, 'asWritten', 2, lines)).toBe(expected);
  });

  it.each([
    ['Roll a ball the size of an egg.', ['1 egg']],
    ['Former des boules grosses comme un œuf.', ['1 œuf']],
    ['Add a little onion.', ['1 onion']],
    ['Add a pinch of salt.', ['1 pinch salt']],
  ])('keeps an article that counts no piece: "%s"', (text, lines) => {
    expect(annotateText(text, 'asWritten', 2, lines)).toBe(text);
  });

  it.each([
    ['Boil 2{4} eggs and beat the remaining 6{12}.', ['8 eggs']],
    ['Zest the lemons, then add the juice of 2{4}.', ['3 lemons']],
    ['Couper 2{4} tomates en dés et farcir les 4{8} autres.', ['6 tomates']],
    ['Monter les 4{8} blancs en neige et ajouter 3{6} jaunes.', ['4 œufs']],
    ['2{4} Eier trennen und die restlichen 4{8} verquirlen.', ['6 Eier']],
  ])('scales a count that leaves out its food: "%s"', (expected, lines) => {
    expect(annotateText(expected, 'asWritten', 2, lines)).toBe(expected);
  });

  it('scales an amount before a clause that picks out one piece', () => {
    const expected = 'Heat 1 tbsp{2 tbsp} oil and fry a pepper.';
    expect(annotateText(expected, 'asWritten', 2, ['3 tbsp oil', '4 peppers'])).toBe(expected);
  });

  it.each(['Fry 2 eggs. Repeat with the remaining 6.', 'Add the eggs, fill 2 tins and chill the other 2.'])(
    'keeps a remainder that is no share of the listed food: "%s"',
    (text) => {
      expect(annotateText(text, 'asWritten', 2, ['8 eggs'])).toBe(text);
    },
  );

  it.each([
    ['Fill each tart with jam and sprinkle with 1 tsp almonds.', ['4 tbsp almonds']],
    ['Remplissez chaque ramequin et saupoudrez de 5 g de sucre.', ['60 g de sucre']],
    ['Jeden Fladen mit Ei bestreichen und mit 1 TL Mohn bestreuen.', ['3 EL Mohn']],
    ['Mettete il riso in ogni peperone e coprite con 2 fette di formaggio.', ['12 fette di formaggio']],
  ])('keeps the topping of each piece: "%s"', (text, lines) => {
    expect(annotateText(text, 'asWritten', 2, lines)).toBe(text);
  });

  it.each([
    ['Halve each potato and drizzle with 2 tbsp{4 tbsp} oil.', ['3 tbsp oil']],
    ['Jede Kartoffel halbieren und mit 2 EL{4 EL} Öl mischen.', ['3 EL Öl']],
    ['Echa 2 cucharadas{4 cucharadas} de aceite y sella la carne por cada lado.', ['200 ml de aceite']],
  ])('scales a total in a sentence with a distributive word: "%s"', (expected, lines) => {
    expect(annotateText(expected, 'asWritten', 2, lines)).toBe(expected);
  });

  it.each([
    ['Sfumate con un bicchiere{2 bicchieri} di vino.', ['1 bicchiere di vino']],
    ['Dann eine Dose{2 Dosen} Mais dazugeben.', ['1 Dose Mais']],
    ['Pressez une demi-orange{1} dans le bol.', ['1 orange']],
    ['Pound 1 inch{2 inches} ginger.', ['1 inch ginger']],
    ['Añade la cucharada{2 cucharadas} de harina.', ['1 cucharada de harina']],
    ['Cuece kilo y medio{3 kilos} de patatas con la sal.', ['1,5 kg de patatas']],
    ['Die Quitten schälen und 600 g{1200 g} abwiegen.', ['1 kg Quitten']],
  ])('scales an amount whose number or food is implied: "%s"', (expected, lines) => {
    expect(annotateText(expected, 'asWritten', 2, lines)).toBe(expected);
  });

  it('weighs a portion as the food before it', () => {
    const expected = 'Work in the flour, 1 cup{≈ 125 g} at a time.';
    expect(annotateText(expected, 'metric', 2, ['3 cups flour'])).toBe(expected);
  });
});
