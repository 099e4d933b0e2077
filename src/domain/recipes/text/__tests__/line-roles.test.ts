import * as fc from 'fast-check';

import { createHeadingLine, type LineRole, LINE_ROLES, parseTextLines } from '@domain/parsing/document/lines/text-line';
import { readDocument } from '@domain/parsing/document/read-document';
import { LABELS, listIngredientLines, listStepLines, parseRecipe } from '@test/support/recipe-text';

import { buildTextRecipe } from '../build-text-recipe';
import { parseRecipeText } from '../parse-recipe-text';

const NOTE =
  'Leek soup\nGood on a cold day.\nServes 4\nIngredients\n2 leeks\n1 l stock\nSimmer the leeks.\nTip: it freezes.';
const MENU = 'Skip to content\nJOIN MAILING LIST\nHome\nAbout\nShop\nTravel\nChicken\nBeef\nSearch\nLog in';
const LISTS = `Ingredients
1x2x3x
▢
2 leeks
▢
1 l stock
▢
salt
Instructions
Slice the leeks and soften them in the pan.
Add the stock and simmer for 20 minutes.`;
const PAGE = `${MENU}
Creamy Leek Soup
Jump to Recipe
I have made this creamy leek soup every winter since we moved to the coast.
Ingredients
Leeks are sweetest after a frost, so I buy mine in January.
Print Recipe
Creamy Leek Soup
Prep Time
10
minutes
mins
Servings
4
${LISTS}
Notes
It keeps for three days.
You may also like
Potato Salad
Onion Tart
2 Comments
I added 2 carrots and my family loved it. Thanks for the recipe!
Reply
Privacy Policy`;

describe('a note', () => {
  it('has a role for each line, and needs no review', () => {
    const { lines, needsReview } = parseRecipe(NOTE);

    expect(lines.map(({ role }) => role).join(' ')).toBe(
      'title description field heading ingredient ingredient step note',
    );
    expect(needsReview).toBe(false);
  });

  it('is rebuilt from changed roles', () => {
    const rolesByText: Record<string, LineRole> = {
      '2 leeks': 'heading',
      'Tip: it freezes.': 'step',
      'Serves 4': 'leftOut',
    };
    const lines = parseRecipe(NOTE).lines.map((line) => ({ ...line, role: rolesByText[line.text] ?? line.role }));

    const { content } = buildTextRecipe(lines, LABELS);

    expect(listIngredientLines(content.ingredientSections)).toEqual(['# 2 leeks', '1 l stock']);
    expect(listStepLines(content.stepSections)).toEqual(['Simmer the leeks.', 'Tip: it freezes.']);
    expect(content).toMatchObject({ hasServingCount: false, notes: null });
  });
});

describe('a whole page', () => {
  it('gives its recipe card, and needs a review', () => {
    expect(parseRecipe(PAGE)).toMatchObject({
      title: 'Creamy Leek Soup',
      prepMinutes: 10,
      servings: 4,
      ingredients: ['2 leeks', '1 l stock', 'salt'],
      steps: ['Slice the leeks and soften them in the pan.', 'Add the stock and simmer for 20 minutes.'],
      notes: 'It keeps for three days.',
      needsReview: true,
    });
  });

  it('lists its menus and comments as left out', () => {
    const leftOutTexts = parseRecipe(PAGE).lines.flatMap(({ role, text }) => (role === 'leftOut' ? text : []));

    expect(leftOutTexts).toEqual(expect.arrayContaining([...MENU.split('\n'), 'Onion Tart', 'Reply']));
  });

  it('takes the title from the markup that a caller supplies', () => {
    const { lines } = readDocument([
      ...parseTextLines(MENU),
      createHeadingLine('Cawl', 1),
      ...parseTextLines(`Winter warmers\n${LISTS}`),
    ]);

    expect(lines.find(({ role }) => role === 'title')?.text).toBe('Cawl');
  });

  it('leaves out a long trail of breadcrumbs', () => {
    expect(parseRecipe(`${'Home > '.repeat(15)}${'a'.repeat(150)}\n${NOTE}`).title).toBe('Leek soup');
  });
});

describe('generated text', () => {
  const fragment = fc.constantFrom(
    ...`${NOTE}\n${PAGE}`.split('\n'),
    ...['@', '@', '2 g @', 'Stir the @.', '@:', '# @', '- @', '1. @', 'Step', '2', 'Tip:', 'Method: @', 'Notes (@)'],
    ...[
      '---',
      '+++',
      'title: @',
      'tags: [@]',
      '| @ | 2 g |',
      '|--|--|',
      '| Prep | @ |',
      '• @',
      'you need',
      'and',
      'Thanks!',
    ],
  );
  const text = fc
    .array(fc.tuple(fragment, fc.constantFrom('\n', '\n', '\n', ' ', ', ', '. ', '\t')), { maxLength: 60, size: 'max' })
    .map((parts) =>
      parts
        .flat()
        .join('')
        .replace(
          /@/g,
          (_match, offset: number) =>
            `zq${offset.toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'.charAt(Number(digit)))}zq`,
        ),
    );

  function listLostWords(sourceText: string, result: unknown) {
    const json = JSON.stringify(result).toLowerCase();
    return (sourceText.toLowerCase().match(/zq[a-z]+zq/g) ?? []).filter((word) => !json.includes(word));
  }

  it('has every word in the recipe or in a line that is left out', async () => {
    const property = fc.property(text, (sourceText) => {
      const { lines, ...recipe } = parseRecipe(sourceText);

      expect(listLostWords(sourceText, [recipe, lines.filter(({ role }) => role === 'leftOut')])).toEqual([]);
    });
    await fc.assert(property, { seed: 11, numRuns: 300 });
  });

  it('keeps every word under any roles', async () => {
    const roles = fc.array(fc.constantFrom(...LINE_ROLES.filter((role) => role !== 'leftOut')), { minLength: 1 });
    const property = fc.property(text, roles, (sourceText, lineRoles) => {
      const lines = parseRecipe(sourceText).lines.map((line, index) => ({
        ...line,
        role: lineRoles[index % lineRoles.length] ?? line.role,
      }));

      expect(listLostWords(sourceText, buildTextRecipe(lines, LABELS))).toEqual([]);
    });
    await fc.assert(property, { seed: 12, numRuns: 200 });
  });

  it('is read regardless of its characters', async () => {
    const characters = fc.oneof(fc.string({ unit: 'binary', size: 'medium' }), fc.string({ size: 'medium' }), fragment);
    const property = fc.property(fc.array(characters), (parts) => {
      expect(['recipe', 'link']).toContain(parseRecipeText(`---\n${parts.join('\n')}\n---`, LABELS).kind);
    });
    await fc.assert(property, { seed: 13, numRuns: 200 });
  });
});
