import uniq from 'lodash/uniq';

import { getBaseTitle } from '@domain/backup/merge/imported-titles';
import type { Recipe } from '@domain/recipes/recipe';

import { type ConflictResolver, listTokens, runScenarios, type ScenarioResult } from './merge-scenario';

const SEED = 15;
const SCENARIO_COUNT = 25;

function formatRecipes(recipes: readonly Recipe[]): string[] {
  return recipes.map(({ originId, title, notes }) => `${originId} ${getBaseTitle(title)}: ${notes}`).sort();
}

describe.each<[string, ConflictResolver]>([
  ['keep both', () => 'keepBoth'],
  ['keep the text that sorts last', (localNotes, remoteNotes) => (remoteNotes > localNotes ? 'update' : 'keepLocal')],
])('three notebooks with skewed clocks whose conflicts %s', (_policy, resolveConflict) => {
  let results: ScenarioResult[];

  beforeAll(async () => {
    results = await runScenarios(SEED, SCENARIO_COUNT, resolveConflict);
  });

  it('reach every status of a recipe with an identity', () => {
    expect(new Set(results.flatMap(({ statuses }) => statuses))).toEqual(
      new Set(['new', 'unchanged', 'locallyChanged', 'remotelyChanged', 'conflict', 'locallyDeleted']),
    );
  });

  it('lose no edit', () => {
    for (const { notebooks, expectedTokens } of results) {
      for (const recipes of notebooks)
        expect(recipes.flatMap(listTokens)).toEqual(expect.arrayContaining(expectedTokens));
    }
  });

  it('are unchanged by a repeated merge', () => {
    expect(uniq(results.flatMap(({ repetitionChanges }) => repetitionChanges))).toEqual([false]);
  });

  it('end with the same recipes', () => {
    for (const { notebooks } of results) {
      for (const recipes of notebooks) expect(formatRecipes(recipes)).toEqual(formatRecipes(notebooks[0]!));
    }
  });

  it('end with the same favourites, ratings, tags, meals and shopping items', () => {
    for (const { personalValues } of results) {
      for (const values of personalValues) expect(values).toEqual(personalValues[0]);
    }
  });

  it.each(['title', 'originId', 'notes'] as const)('end with no repeated %s', (fieldName) => {
    for (const recipes of results.flatMap(({ notebooks }) => notebooks)) {
      const values = recipes.map((recipe) => recipe[fieldName]);
      expect(values).toEqual(uniq(values));
    }
  });
});
