import { FORMAT_VERSION } from '@domain/backup/manifest';
import { assertTransferLimit } from '@domain/backup/transfer-limits';
import { NewerFileVersionError } from '@domain/errors/errors';
import { convertVersion1Item } from '@domain/shopping/entries/convert-version-1-item';
import { parseRecord } from '@infrastructure/validation/parse-record';

import { VERSION_1_ITEMS_SCHEMA } from './shopping-schema';

/** The content of `manifest.json` before validation. Any member may be absent or of the wrong type. */
type ManifestJson = Readonly<Record<string, unknown>>;

function upgradeShoppingItems(records: unknown): unknown {
  if (!Array.isArray(records)) return records;
  assertTransferLimit('shoppingItemCount', records.length);
  return parseRecord(VERSION_1_ITEMS_SCHEMA, records, 'shoppingItems', 'invalidManifest').map(convertVersion1Item);
}

/**
 * Converts the version 1 values whose shape or meaning differs in version 2. A field that version 2 only adds, such as
 * a photo's checksums, needs no step here: its default is in `manifest-schema.ts` or `parse-recipe.ts`.
 */
function upgradeVersion1(json: ManifestJson): ManifestJson {
  return { ...json, formatVersion: 2, shoppingItems: upgradeShoppingItems(json.shoppingItems) };
}

/** Returns `json` in the current format, so that one schema validates every version. Throws `NewerFileVersionError`. */
export function upgradeManifest(json: ManifestJson): ManifestJson {
  const upgradedJson = json.formatVersion === 1 ? upgradeVersion1(json) : json;
  if (upgradedJson.formatVersion !== FORMAT_VERSION) {
    throw new NewerFileVersionError(
      `formatVersion is ${JSON.stringify(json.formatVersion)}, expected an integer from 1 to ${FORMAT_VERSION}`,
    );
  }
  return upgradedJson;
}
