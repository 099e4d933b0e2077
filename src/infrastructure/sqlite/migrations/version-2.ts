import { addChangeCounts } from './add-change-counts';
import { addChangeLog } from './add-change-log';
import { addEntryDeletions } from './add-entry-deletions';
import { addRecipeIdentity } from './add-recipe-identity';
import { addSearchText } from './add-search-text';
import { addShoppingContributions } from './add-shopping-contributions';
import { addTimerFields } from './add-timer-fields';
import { convertDrafts } from './convert-drafts';
import { extendSchema } from './extend-schema';
import { fitRecipesToLimits } from './fit-recipes-to-limits';
import { type Migration, type MigrationContext, runInSequence } from './migration';

/** A step uses plain SQL, because the repositories expect the latest schema. */
const STEPS: readonly Migration[] = [
  extendSchema,
  convertDrafts,
  fitRecipesToLimits,
  addRecipeIdentity,
  addShoppingContributions,
  addTimerFields,
  addSearchText,
  addChangeCounts,
  addEntryDeletions,
  addChangeLog,
];

export function migrateToVersion2(context: MigrationContext): Promise<void> {
  return runInSequence(STEPS, context);
}
