import { LANGUAGES } from '@domain/languages/language';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { findUnit } from '@domain/parsing/tokens/unit-text';
import { parseIngredientList } from '@domain/recipes/text/parse-lists';
import { parseAvoidedFoods } from '@domain/search/avoided-foods';
import { parseFilterFoods } from '@domain/search/filter-food';
import { parseShoppingText } from '@domain/shopping/entries/parse-shopping-text';
import { identifyEntry } from '@domain/shopping/identify-product';
import { getTagKey } from '@domain/tags/tag';

import { CATALOGUES } from '../strings';

/** Returns the text after the "like" or "e.g." of `placeholder`. */
const extractExample = (placeholder: string) => placeholder.replace(/^.*(?:like|z\. B\.|:|es\.|bijv\.) /i, '');

describe.each(LANGUAGES)('the catalogue of "%s"', (language) => {
  const strings = CATALOGUES[language];
  const { editor, importOptions, merge, recovery, search, shopping, tags } = strings;

  it.each([
    [importOptions.openSavedPage, importOptions.androidSteps[2]],
    [editor.pasteRecipe, importOptions.otherBrowsers],
    [strings.versions.title, merge.groupHelp.remotelyChanged],
    [strings.recipeLabels.importMark, merge.addCopiesHelp],
    [strings.import.merge, strings.import.backupHelp],
    [strings.import.replace, strings.import.backupHelp],
    [strings.import.merge, recovery.mergeHint],
    [strings.import.merge, merge.groupHelp.repairable],
  ])('repeats the label "%s" in "%s"', (label, help) => {
    expect(help).toContain(label);
  });

  it('suggests only units of the lexicon', () => {
    expect(editor.commonUnits.filter((unit) => findUnit(unit) === null)).toEqual([]);
  });

  it('has an example ingredient that the parser reads', () => {
    expect(parseIngredientLine(extractExample(editor.linePlaceholder))).toMatchObject({ quantity: 200, unit: 'g' });
  });

  it('has an example heading that starts a section', () => {
    const [, heading] = /[“„«‘]\s?(.+:)/.exec(editor.lists.ingredient.pasteHelp);

    expect(parseIngredientList(`${heading}\n1 kg x`)[0].title).toBe(heading.replace(/\s?:/, ''));
  });

  it('has an example shopping item that gets its aisle', () => {
    const [entry] = parseShoppingText(extractExample(shopping.addPlaceholder));

    expect(identifyEntry(entry).aisle).toBe('produce');
  });

  it('has example filters that name known foods', () => {
    const foods = [
      ...parseFilterFoods(extractExample(search.availableFoods.placeholder), language),
      ...parseAvoidedFoods(extractExample(search.avoidedFoods.placeholder), language),
    ];

    expect(foods.filter(({ foodId }) => foodId === null)).toEqual([]);
  });

  it('has a distinct name for each built-in tag', () => {
    const keys = Object.values(tags.builtInNames).map(getTagKey);

    expect([...new Set(keys)]).toEqual(keys);
  });
});

it.each([
  ['en', ['0 recipes', '1 recipe', '12,000 recipes']],
  ['de', ['0 Rezepte', '1 Rezept', '12.000 Rezepte']],
  ['fr', ['0 recette', '1 recette', '12\u202f000 recettes']],
  ['es', ['0 recetas', '1 receta', '12.000 recetas']],
  ['it', ['0 ricette', '1 ricetta', '12.000 ricette']],
  ['nl', ['0 recepten', '1 recept', '12.000 recepten']],
])('inflects and groups counts in "%s"', (language, expected) => {
  expect([0, 1, 12_000].map((count) => CATALOGUES[language].common.formatRecipeCount(count))).toEqual(expected);
});

it.each([
  ['en', ['½ serving', '1.2 servings']],
  ['de', ['½ Portion', '1,2 Portionen']],
  ['fr', ['½ portion', '1,2 portion']],
])('inflects fractional servings in "%s"', (language, expected) => {
  expect([0.5, 1.2].map((servings) => CATALOGUES[language].scaling.formatServings(servings))).toEqual(expected);
});

it.each([
  ['en', 'Monday 1 March'],
  ['de', 'Montag, 1. März'],
  ['fr', 'Lundi 1er mars'],
  ['es', 'Lunes 1 de marzo'],
  ['it', 'Lunedì 1 marzo'],
  ['nl', 'Maandag 1 maart'],
])('formats the heading of a day in "%s" as "%s"', (language, expected) => {
  expect(CATALOGUES[language].plan.formatDay('2027-03-01')).toBe(expected);
});

it.each([
  ['de', '2027-01-04', '2027-01-10', '4. – 10. Januar'],
  ['es', '2027-12-27', '2028-01-02', '27 de diciembre – 2 de enero de 2028'],
])('formats a week in "%s"', (language, startDate, endDate, expected) => {
  expect(CATALOGUES[language].plan.formatDateRange(startDate, endDate, '2027-01-07')).toBe(expected);
});

it.each([
  ['de', 3900, 'vor 1 Std. 5 Min.'],
  ['de', 200_000, 'vor 2 Tagen'],
  ['it', 86_400, '1 giorno fa'],
])('formats an elapsed time in "%s"', (language, seconds, expected) => {
  expect(CATALOGUES[language].time.formatElapsedTime(seconds)).toBe(expected);
});

it.each([
  [13, false, 'Servir a la 1:30 p. m.'],
  [13, true, 'Servir a las 13:30'],
])('makes the Spanish article agree with the hour', (hour, uses24HourClock, expected) => {
  const { formatServeAt, formatClockTime } = CATALOGUES.es.timeline;

  expect(formatServeAt(formatClockTime(hour, 30, uses24HourClock))).toBe(expected);
});

it.each([
  ['de', 'Morgen', '19:00 (morgen)'],
  ['de', 'Montag, 1. März', '19:00 (Montag, 1. März)'],
  ['fr', 'Lundi 1er mars', '19:00 (lundi 1er mars)'],
])('sets the case of a day inside a sentence in "%s"', (language, day, expected) => {
  expect(CATALOGUES[language].timeline.formatDayAndTime(day, '19:00')).toBe(expected);
});

it.each([
  ['hinojo', 'Receta con arroz e hinojo'],
  ['hierbas', 'Receta con arroz y hierbas'],
])('selects the Spanish conjunction before "%s"', (name, expected) => {
  expect(CATALOGUES.es.recipeLabels.formatFallbackTitle(['arroz', name])).toBe(expected);
});

it.each([
  ['8 gen 2027', 'Cucinata l’8 gen 2027'],
  ['18 gen 2027', 'Cucinata il 18 gen 2027'],
])('selects the Italian article before "%s"', (date, expected) => {
  expect(CATALOGUES.it.cookingNotes.formatCookedOn(date)).toBe(expected);
});
