import { Parser } from 'htmlparser2';
import escapeHtml from 'lodash/escape';

import type { JsonObject } from '@infrastructure/validation/schemas';

import type { Attributes } from './markup/page';
import { isTextTag } from '../fields/html-text';

type ItemProperties = Map<string, unknown[]>;

/** An open element that has `itemprop`, `itemscope` or `itemtype`. */
interface MarkedElement {
  readonly tagName: string;
  readonly attributes: Attributes;
  readonly depth: number;
  /** Null unless the element is an item. */
  readonly properties: ItemProperties | null;
  /** The index of the first token of the element's content. */
  readonly startIndex: number;
}

/** These bound the work, because each property of each enclosing element repeats an element's content. */
const MAX_NESTED_ELEMENT_COUNT = 16;
const MAX_PROPERTY_NAME_COUNT = 4;

const HIDDEN_TAG_NAME = /^(?:script|style|noscript|template|svg|button|select)$/;
/** The white space between the URLs of `itemtype`, with the trailing slash of each. */
const ITEM_TYPE_SEPARATOR = /\/?(?:\s+|$)/;
const URL_PROPERTY_NAME = /^(?:url|image|contentUrl)$/;

function getAttributeValue({ tagName, attributes }: MarkedElement, propertyName: string): string | undefined {
  const isUrl = tagName === 'link' || URL_PROPERTY_NAME.test(propertyName);
  return attributes.content || attributes.datetime || (isUrl ? (attributes.href ?? attributes.src) : undefined);
}

/** An item without properties, such as a HowToStep around a sentence, stands for its content. */
function buildItem(properties: ItemProperties, itemType: string, getContent: () => string): JsonObject {
  const fields = properties.size > 0 ? Object.fromEntries(properties) : { text: getContent() };
  return { ...fields, '@type': itemType.split(ITEM_TYPE_SEPARATOR) };
}

/** Returns the top-level microdata items of `html` in the shape of JSON-LD. A property's text is HTML. */
export function readMicrodata(html: string): JsonObject[] {
  const items: JsonObject[] = [];
  const openElements: MarkedElement[] = [];
  const tokens: string[] = [];
  let depth = 0;
  let hiddenDepth = 0;

  function closeElement(element: MarkedElement): void {
    const { attributes, properties, startIndex } = element;
    const getContent = (): string => tokens.slice(startIndex).join('');
    const item = properties && buildItem(properties, attributes.itemtype ?? '', getContent);
    const ownerProperties = openElements.findLast((ancestor) => ancestor.properties !== null)?.properties;
    if (!ownerProperties || !attributes.itemprop) {
      if (item !== null) items.push(item);
      return;
    }
    for (const name of attributes.itemprop.trim().split(/\s+/, MAX_PROPERTY_NAME_COUNT)) {
      const values = ownerProperties.get(name) ?? [];
      values.push(item ?? getAttributeValue(element, name) ?? getContent());
      ownerProperties.set(name, values);
    }
  }

  new Parser({
    onopentag(tagName, attributes) {
      depth++;
      if (HIDDEN_TAG_NAME.test(tagName)) hiddenDepth++;
      if (isTextTag(tagName)) tokens.push(`<${tagName}>`);
      const isItem = 'itemscope' in attributes || 'itemtype' in attributes;
      if ((isItem || 'itemprop' in attributes) && openElements.length < MAX_NESTED_ELEMENT_COUNT) {
        const properties = isItem ? new Map<string, unknown[]>() : null;
        openElements.push({ tagName, attributes, depth, properties, startIndex: tokens.length });
      }
    },
    ontext(text) {
      // A line break in the source is only a space on the page.
      if (hiddenDepth === 0) tokens.push(escapeHtml(text.replace(/\s+/g, ' ')));
    },
    onclosetag(tagName) {
      const element = openElements.at(-1)?.depth === depth ? openElements.pop() : undefined;
      if (element !== undefined) closeElement(element);
      if (isTextTag(tagName)) tokens.push(`</${tagName}>`);
      if (HIDDEN_TAG_NAME.test(tagName)) hiddenDepth--;
      depth--;
    },
  }).end(html);
  return items;
}
