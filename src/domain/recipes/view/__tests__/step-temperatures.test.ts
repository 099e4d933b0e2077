import { annotateText } from './step-annotations';

describe('the temperatures of a step', () => {
  it.each([
    'Set the oven to gas mark 4{≈ 350°F}.',
    'Faites cuire dans le four, th. 5/6{≈ 300–350°F}.',
    'Den Auflauf im Ofen (Gas: Stufe 3{≈ 400°F}) backen.',
    'Bak de taart op gasovenstand 3 à 4{≈ 350–400°F}.',
  ])('estimates the degrees of an oven mark: "%s"', (expected) => {
    expect(annotateText(expected, 'us')).toBe(expected);
  });

  it('gives an oven mark in Celsius in metric', () => {
    expect(annotateText('Bake at gas 6.', 'metric')).toBe('Bake at gas 6{≈ 200°C}.');
  });

  it('keeps an oven mark beside a setting in degrees', () => {
    expect(annotateText('Bake at 200C/gas 6.', 'us')).toBe('Bake at 200C{400°F}/gas 6.');
  });

  it('estimates an oven mark beside a thermometer reading', () => {
    const expected = 'Roast at gas 4{≈ 350°F} until the thermometer reads 60C{140°F}.';
    expect(annotateText(expected, 'us')).toBe(expected);
  });

  it('keeps a fractional gas mark', () => {
    expect(annotateText('Dry them at gas mark 1/2.', 'us')).toBe('Dry them at gas mark 1/2.');
  });

  it.each([
    'Heat a hot oven (220{425°F}).',
    'Den Ofen auf 200{400°F} vorheizen.',
    'Dopo dieci minuti abbassate a 175{350°F} e coprite.',
    'Pasados diez minutos, sube a 200{400°F} y deja dorar.',
  ])('converts an oven setting without a degree sign: "%s"', (expected) => {
    expect(annotateText(expected, 'us')).toBe(expected);
  });

  it('reads an oven setting that fits either scale as Celsius in a metric British recipe', () => {
    const expected = 'Bake at 200 degrees{400°F}.';
    expect(annotateText(expected, 'us', 1, ['200 g plain flour'])).toBe(expected);
  });

  it.each(['Diminuite la temperatura di 10°{18°F}.', 'Den Ofen um 20 Grad{36°F} runterdrehen.'])(
    'converts a change of temperature as a difference: "%s"',
    (expected) => {
      expect(annotateText(expected, 'us')).toBe(expected);
    },
  );

  it.each(['Cook at a temp of 350{180°C}.', 'After ten minutes, reduce to 325{160°C}.'])(
    'converts a setting whose sentence names no oven: "%s"',
    (expected) => {
      expect(annotateText(expected, 'metric')).toBe(expected);
    },
  );

  it.each(['Cool to 10 C{50°F}.', 'Ferment at 4 C{39°F} for two days.'])(
    'reads a small number with a C as degrees after a temperature opener: "%s"',
    (expected) => {
      expect(annotateText(expected, 'us')).toBe(expected);
    },
  );
});
