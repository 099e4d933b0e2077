import type { KnownRevisions } from '@domain/backup/archive-ports';
import type { ManifestRecipe } from '@domain/backup/manifest';
import type { YieldControl } from '@domain/backup/transfer-task';
import { parseRecord } from '@infrastructure/validation/parse-record';
import { isJsonObject, type JsonObject } from '@infrastructure/validation/schemas';

import { RECIPE_SCHEMA } from './manifest-schema';

interface ParsedRecipes {
  readonly recipes: readonly ManifestRecipe[];
  readonly readWholeRecipes: () => Promise<readonly ManifestRecipe[]>;
}

function getArrayMember(value: unknown, memberName: string): readonly unknown[] {
  const member = isJsonObject(value) ? value[memberName] : null;
  return Array.isArray(member) ? member : [];
}

function hasKnownRevision({ originId, revisionId }: JsonObject, knownRevisions: KnownRevisions): boolean {
  return typeof originId === 'string' && typeof revisionId === 'string' && knownRevisions.get(originId) === revisionId;
}

/** Returns `record` without its earlier versions, its ingredients and the steps that have no photo. */
function getOutline(record: JsonObject): JsonObject {
  const steps = getArrayMember(record, 'sections')
    .flatMap((section) => getArrayMember(section, 'steps'))
    .filter((step) => getArrayMember(step, 'photos').length > 0);
  return { ...record, earlierVersions: [], sections: steps.length === 0 ? [] : [{ kind: 'step', steps }] };
}

/** Validates `records`. The rows take most of the time, so those of `knownRevisions` wait for `readWholeRecipes`. */
export async function parseRecipes(
  records: readonly unknown[],
  knownRevisions: KnownRevisions,
  yieldControl: YieldControl,
): Promise<ParsedRecipes> {
  const parseRecipe = (record: unknown, index: number): ManifestRecipe =>
    parseRecord(RECIPE_SCHEMA, record, `recipe ${index}`, 'invalidManifest');
  const recipes: ManifestRecipe[] = [];
  const deferredRecords = new Map<number, unknown>();

  for (const record of records) {
    await yieldControl();
    const isDeferred = isJsonObject(record) && hasKnownRevision(record, knownRevisions);
    if (isDeferred) deferredRecords.set(recipes.length, record);
    recipes.push(parseRecipe(isDeferred ? getOutline(record) : record, recipes.length));
  }

  async function readWholeRecipes(): Promise<ManifestRecipe[]> {
    const wholeRecipes = [...recipes];
    for (const [index, record] of deferredRecords) {
      await yieldControl();
      wholeRecipes[index] = parseRecipe(record, index);
    }
    return wholeRecipes;
  }

  return { recipes, readWholeRecipes };
}
