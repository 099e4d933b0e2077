import { annotateText } from './step-annotations';

describe('a doubled step in another language than English', () => {
  it.each([
    ['Dann 2 Kellen{4 Kellen} Brühe zugeben.', ['1 l Brühe']],
    ['Den Topfen mit 5 Deka{10 Deka} Zucker verrühren.', ['10 Deka Zucker']],
    ['Ajouter 2 cuillères à table{4 cuillères à table} de farine.', ['1 tasse de farine']],
    ['Moja el arroz con 2 cucharones{4 cucharones} de caldo.', ['1 l de caldo']],
    ['Bagnate con 2 tazzine{4 tazzine} di caffè.', ['300 ml di caffè']],
    ['Giet 2 pollepels{4 pollepels} bouillon bij de rijst.', ['1 l bouillon']],
  ])('scales a regional or household unit: "%s"', (expected, lines) => {
    expect(annotateText(expected, 'asWritten', 2, lines)).toBe(expected);
  });

  it.each([
    ['Unta el molde con los 25 g{50 g} que quedan.', ['75 g de mantequilla']],
    ['Beurrer le moule avec les 25 g{50 g} qui restent.', ['75 g de beurre']],
    ['Die Form mit den verbleibenden 25 g{50 g} fetten.', ['75 g Butter']],
    ['Ungete la teglia con gli ultimi 25 g{50 g}.', ['75 g di burro']],
    ['Zwei{4} Birnen reiben und die übrigen 2{4} in Spalten schneiden.', ['4 Birnen']],
  ])('scales a remainder without its food: "%s"', (expected, lines) => {
    expect(annotateText(expected, 'asWritten', 2, lines)).toBe(expected);
  });

  it.each(['Saca el pan del horno y riega con 20 ml{40 ml} más.', 'Bagnate con 50 ml{100 ml} e cuocete il riso.'])(
    'scales an unnamed liquid after a measuring verb: "%s"',
    (expected) => {
      expect(annotateText(expected, 'asWritten', 2)).toBe(expected);
    },
  );

  it('scales the Dutch number "één", and keeps the article "een"', () => {
    const expected = 'Voeg één{2} ei toe. Voeg een ei toe.';
    expect(annotateText(expected, 'asWritten', 2, ['3 eieren'])).toBe(expected);
  });

  it.each([
    'Mit zwei Teelöffeln kleine Nocken formen.',
    'Mit 2 Teelöffeln Häufchen auf das Blech setzen.',
    'Mit 2 Löffeln Teig abstechen.',
  ])('keeps spoons that are utensils: "%s"', (text) => {
    expect(annotateText(text, 'asWritten', 2)).toBe(text);
  });

  it.each([
    ['Vul elk bakje en bestrooi ze met 1 tl suiker.', ['8 tl suiker']],
    ['Rellena cada pimiento y cubre todo con 20 g de queso.', ['160 g de queso']],
    ['Riempite ogni pomodoro e condite con 5 ml di olio.', ['40 ml di olio']],
  ])('keeps the topping of each piece in a second clause: "%s"', (text, lines) => {
    expect(annotateText(text, 'asWritten', 2, lines)).toBe(text);
  });
});

describe('a temperature in US units', () => {
  it.each([
    'Den Zucker bei 165 °C{329°F} karamellisieren.',
    'Cuire le sucre à 165 °C{329°F}.',
    'Calienta el azúcar hasta 165 °C{329°F}.',
    'Cuece el azúcar con el agua hasta que alcance 170 °C{338°F}.',
    'Boil the sugar to 165 °C{329°F}.',
  ])('is exact in sugar work: "%s"', (expected) => {
    expect(annotateText(expected, 'us')).toBe(expected);
  });

  it.each([
    'Verser le caramel dans le moule et enfourner à 180 °C{350°F}.',
    'Cubre las peras con el almíbar y hornéalas a 180 °C{350°F}.',
  ])('is an oven setting where caramel or syrup is baked: "%s"', (expected) => {
    expect(annotateText(expected, 'us')).toBe(expected);
  });

  it.each(['Cocinar en el microondas a 100 % de potencia.', 'Verwarm de melk in de magnetron op 100%.'])(
    'is not read from a percentage: "%s"',
    (text) => {
      expect(annotateText(text, 'us')).toBe(text);
    },
  );

  it('is no difference before "más o menos"', () => {
    const expected = 'Templa la leche a 40 °C{104°F} más o menos.';
    expect(annotateText(expected, 'us')).toBe(expected);
  });
});
