import { Parser } from 'htmlparser2';

import { assertTransferLimit, TRANSFER_LIMITS } from '@domain/backup/transfer-limits';
import { assertAtMost } from '@domain/errors/limit-assertions';
import { countOccurrences } from '@domain/text/count-occurrences';

import { createBodyCollector } from './collect-body';
import { createMetadataCollector } from './collect-metadata';
import type { Page } from './page';
import { removeBulkyElements } from './remove-bulky-elements';

/** The work for each tag grows with the depth, so their product is limited. The largest page may nest 2,000 deep. */
const MAX_TAG_COUNT_TIMES_DEPTH = TRANSFER_LIMITS.htmlTagCount * 2_000;

/** Reads `html` in one pass. Throws `LimitExceededError` if it has too many tags, or nests them too deeply. */
export function parsePage(html: string): Page {
  const tagCount = countOccurrences(html, '<', TRANSFER_LIMITS.htmlTagCount);
  assertTransferLimit('htmlTagCount', tagCount);
  const maxDepth = Math.floor(MAX_TAG_COUNT_TIMES_DEPTH / tagCount);
  const metadataCollector = createMetadataCollector();
  const bodyCollector = createBodyCollector();
  let depth = 0;
  new Parser({
    onopentag(tagName, attributes) {
      assertAtMost('Element depth', ++depth, maxDepth);
      metadataCollector.openElement(tagName, attributes);
      bodyCollector.openElement(tagName, attributes);
    },
    ontext(text) {
      metadataCollector.addText(text);
      bodyCollector.addText(text);
    },
    onclosetag() {
      depth--;
      metadataCollector.closeElement();
      bodyCollector.closeElement();
    },
  }).end(removeBulkyElements(html));
  return { ...metadataCollector.getResult(), ...bodyCollector.getResult() };
}
