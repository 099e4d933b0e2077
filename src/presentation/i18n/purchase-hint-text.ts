import { formatMeasure } from '@domain/parsing/tokens/unit-text';
import { formatEntry } from '@domain/shopping/format-shopping-item';
import type { PurchaseHint } from '@domain/shopping/purchase-hint';

import type { Strings } from './strings';

export function formatPurchaseHint(hint: PurchaseHint, { decimalMark, shopping }: Strings): string {
  switch (hint.kind) {
    case 'parts':
      return shopping.formatIncludes(hint.parts.map((part) => formatEntry(part, shopping.amountLabels)));
    case 'pieces':
      return shopping.formatAbout(formatEntry(hint.pieces, shopping.amountLabels));
    case 'head':
    case 'bulb':
    case 'bunch':
      return shopping.formatAboutCount(hint.count, hint.kind);
    case 'total':
      return shopping.formatTotal(formatMeasure(hint.total, decimalMark));
  }
}
