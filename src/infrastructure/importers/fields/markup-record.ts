import { DomUtils, parseDocument } from 'htmlparser2';

import { assertAtMost } from '@domain/errors/limit-assertions';
import { assertTextSize } from '@domain/parsing/document/lines/text-limits';
import { cleanLine } from '@domain/text/clean-text';
import { countOccurrences } from '@domain/text/count-occurrences';

export type MarkupElement = ReturnType<typeof DomUtils.findAll>[number];

/** The functions of `DomUtils` that give text are recursive. */
const MAX_ELEMENT_DEPTH = 200;
const MAX_TAG_COUNT = 20_000;

/** Returns the elements of one recipe in document order. Throws `LimitExceededError` if it is too long or too deep. */
export function parseMarkupRecord(markup: string, options?: { readonly xmlMode: boolean }): MarkupElement[] {
  assertTextSize(markup);
  assertAtMost('Tag count', countOccurrences(markup, '<', MAX_TAG_COUNT), MAX_TAG_COUNT);
  const elements = DomUtils.findAll(() => true, parseDocument(markup, options).children);
  const depths = new Map<unknown, number>();
  for (const element of elements) {
    const depth = (depths.get(element.parent) ?? 0) + 1;
    assertAtMost('Element depth', depth, MAX_ELEMENT_DEPTH);
    depths.set(element, depth);
  }
  return elements;
}

export function getElementText(element: MarkupElement): string {
  return cleanLine(element.attribs.content ?? DomUtils.textContent(element));
}

export function listImageSources(elements: readonly MarkupElement[]): string[] {
  return elements.flatMap(({ name, attribs }) => (name === 'img' && attribs.src ? attribs.src : []));
}
