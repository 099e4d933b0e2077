import * as fc from 'fast-check';

import { type Language, LANGUAGES } from '@domain/languages/language';
import { findDurationSpans } from '@domain/parsing/step-text/find-durations';
import { createTokenLine } from '@domain/parsing/tokens/token-line';

import { getStepTitle, listDurationTitles } from '../clause-titles';

function listTitles(text: string, language: Language = 'en') {
  const step = createTokenLine(text, language);
  return listDurationTitles(step, findDurationSpans(step));
}

describe('listDurationTitles', () => {
  it.each([
    ['a later sentence', 'Adjust oven rack to the middle. Boil the potatoes for 10 minutes.', 'Boil the potatoes'],
    ['a later clause', 'Drain well, then steam the leeks over a low heat for 5 minutes.', 'Steam the leeks'],
    [
      'a verb without an object',
      'Add the onions and cook, stirring, until soft, about 5 minutes.',
      'Add the onions and cook',
    ],
    ['a condition', 'Bake for 20 minutes, or until golden.', 'Bake until golden'],
    ['a result that reads as a verb', 'Bake the custard until pale and set, 40 minutes.', 'Bake the custard'],
    ['two objects', 'Beat white and brown sugar for 1 minute.', 'Beat white and brown sugar'],
    ['two adjectives', 'Fry in a wide, heavy pan for 4 minutes.', 'Fry in a wide, heavy pan'],
    ['a verb in a statement', 'Simmer the peel. It needs 1 hour if you have cut it thick.', 'Simmer the peel'],
    ['a location', 'Cool in the tin for 5 minutes.', 'Cool in the tin'],
    ['a destination', 'Bring the steak to room temperature, 1 hour.', 'Bring the steak to room temperature'],
    [
      'a verb that needs its destination',
      'Quarter the butternut squash and place in the bamboo steamer, 12 minutes.',
      'Place in the bamboo steamer',
    ],
    ['a plural possessive', "Beat the confectioners' sugar for 1 minute.", "Beat the confectioners' sugar"],
    ['an infinitive', 'Allow the dough to rise for 2 hours.', 'Allow the dough to rise'],
    ['an unlisted infinitive', 'Allow the custard to ripen for 6 hours.', 'Allow the custard to ripen'],
    ['an opening phrase', 'In a dry pan toast the seeds for 2 minutes.', 'Toast the seeds'],
    ['an amount', 'Gently melt 2 tablespoons of butter (unsalted) for 1 minute.', 'Melt butter'],
    ['an approximate amount', 'Warm about 2 cups of milk for 1 minute.', 'Warm milk'],
    [
      'two verbs, of which the first needs its destination',
      'Place on a rack and bake for 9 minutes.',
      'Place on a rack and bake',
    ],
    ['a temperature', 'Bake at 350 F for 25 minutes.', 'Bake'],
    ['a statement', 'Whip the cream. This should take 3 minutes.', 'Whip the cream'],
    ['a statement without an article', 'Knead the dough. Gluten should form in 8 minutes.', 'Knead the dough'],
    ['a time before its verb', 'Heat the oil. After 4 minutes, flip the fish.', 'Flip the fish'],
    ['an action of the previous sentence', 'Leave it to simmer. After 2 hours, remove the bones.', 'Simmer'],
    ['an unlisted verb', 'Pat dry and confit the legs for 3 hours.', 'Confit the legs'],
    ['a step number and emphasis', '3. **Simmer** the sauce for 10 minutes.', 'Simmer the sauce'],
    ['a passive', 'The buns can be steamed for 8 minutes.', 'Steam'],
    ['a modal verb', 'Drain. You will need to boil the syrup for 5 minutes.', 'Boil the syrup'],
    ['a gerund', 'After kneading the dough for 5 minutes, shape it.', 'Knead the dough'],
    ['an action after its time', 'After 15 minutes of resting, flatten the dough.', 'Rest'],
    ['an appliance setting', 'Press the Manual button and set to 24 minutes.', 'Pressure cook'],
    ['an action that is an adjective', 'Wrap the cooked rice in a cloth for 5 minutes.', 'Wrap the cooked rice'],
    ['an action in a condition', 'Toss the leeks until cooked, 5 minutes.', 'Toss the leeks'],
    ['no instruction', 'It will be ready in 10 minutes.', null],
  ])('reads %s', (_description, text, expectedTitle) => {
    expect(listTitles(text)).toEqual([expectedTitle]);
  });

  it('names a time after the term that follows it', () => {
    expect(listTitles('Cook the beans for 30 minutes + 15 minutes natural release.')).toEqual([
      'Cook the beans',
      'Natural release',
    ]);
  });

  it('names an interval after what recurs', () => {
    expect(listTitles('Roast the duck for 2 hours, basting every 20 minutes.')).toEqual(['Roast the duck', 'Basting']);
  });

  it.each<[Language, string, string]>([
    ['de', 'Ofen vorheizen. Die Kartoffeln in Salzwasser ca. 20 Min. kochen.', 'Die Kartoffeln kochen'],
    ['de', 'Butter zerlassen und den Teig 1 Stunde ruhen lassen.', 'Den Teig ruhen lassen'],
    ['de', 'Den Reis unter Rühren 2 Minuten andünsten.', 'Den Reis andünsten'],
    ['de', 'Den Spinat 2 Minuten in Butter anwelken', 'Den Spinat anwelken'],
    ['fr', 'Salez, puis faites revenir l’oignon pendant 5 minutes.', 'Faites revenir l’oignon'],
    ['fr', 'Faites revenir à feu doux les poireaux 5 minutes.', 'Faites revenir les poireaux'],
    ['it', 'Salate le fette e lasciatele marinare per 10 minuti.', 'Salate le fette e lasciatele marinare'],
    ['es', 'Pela los ajos. Cuece las patatas durante 20 minutos.', 'Cuece las patatas'],
    ['it', 'Salate e cuocete la pasta per circa 10 minuti.', 'Cuocete la pasta'],
    ['nl', 'Dek af en laat het deeg 30 minuten rijzen.', 'Laat het deeg rijzen'],
  ])('reads %s: "%s"', (language, text, expectedTitle) => {
    expect(listTitles(text, language)).toEqual([expectedTitle]);
  });
});

describe('getStepTitle', () => {
  it.each([
    ['Trim the spears, and rinse them.', 'Trim the spears'],
    ['Peel and chop the carrots into chunks.', 'Peel and chop the carrots'],
    ['Combine oil, salt and thyme in a bowl.', 'Combine oil, salt and thyme'],
    ['Combine oil, salt, smoked paprika, dried oregano and thyme.', 'Combine oil, salt, smoked paprika, dried…'],
    ['Working in batches, fry the squid.', 'Fry the squid'],
    ['Make a well in the flour.', 'Make a well in the flour.'],
    ['Roast for 50 minutes.', 'Roast for 50 minutes'],
    ['Fry the onion for 5 minutes. Simmer the stew for 2 hours.', 'Simmer the stew'],
    ['Roast the potatoes for 20 minutes. Continue roasting for 30 minutes.', 'Roast the potatoes'],
    ['Garnish the dip. Refrigerate for up to 3 days.', 'Garnish the dip'],
    ['Salt the hen—I use plenty.', 'Salt the hen'],
    ['It is better the next day.', 'It is better the next day.'],
  ])('titles "%s"', (text, expectedTitle) => {
    expect(getStepTitle(text, 'en')).toBe(expectedTitle);
  });

  it('returns one short line for any sequence of words', () => {
    const words = fc.constantFrom(
      ...'Boil|the|and|,|.|until|5 min|(|-|kochen|\n|to|200°C|煮'.split('|'),
      'x'.repeat(70),
    );
    fc.assert(
      fc.property(
        fc.array(words, { minLength: 1, maxLength: 40 }),
        fc.constantFrom(...LANGUAGES),
        (parts, language) => {
          expect(getStepTitle(parts.join(' '), language)).toMatch(/^.{0,48}$/);
        },
      ),
    );
  });
});
