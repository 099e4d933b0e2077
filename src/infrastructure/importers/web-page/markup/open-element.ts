import {
  BLOCK_TAG_NAMES,
  hasHidingAttribute,
  isBoilerplate,
  type NameTraits,
  PREFORMATTED_STYLE,
} from './element-kinds';
import type { Attributes, RegionKind } from './page';

/** An element whose end tag is still to come, with the styles that it has or inherits. */
export interface OpenElement {
  readonly parent: OpenElement | null;
  readonly tagName: string;
  readonly isBlock: boolean;
  /** True for an inline element with a class, which a style sheet may set apart from its neighbour. */
  readonly isStyled: boolean;
  readonly isNamedHeading: boolean;
  readonly regionKind: RegionKind | null;
  /** The index of the element's first line. */
  readonly startIndex: number;
  readonly headingLevel: number;
  readonly depth: number;
  readonly listDepth: number;
  readonly isBold: boolean;
  readonly isLink: boolean;
  readonly isHidden: boolean;
  readonly isRecipeName: boolean;
  readonly isPreformatted: boolean;
  /** The number of items so far, if the element is an ordered list. */
  itemCount: number;
}

export const ROOT_ELEMENT: OpenElement = {
  parent: null,
  tagName: '',
  isBlock: true,
  isStyled: false,
  isNamedHeading: false,
  regionKind: null,
  startIndex: 0,
  headingLevel: 0,
  depth: 0,
  listDepth: 0,
  isBold: false,
  isLink: false,
  isHidden: false,
  isRecipeName: false,
  isPreformatted: false,
  itemCount: 0,
};

const HEADING_LEVELS = new Map([1, 2, 3, 4, 5, 6].map((level) => [`h${level}`, level]));

export function createOpenElement(
  parent: OpenElement,
  tagName: string,
  attributes: Attributes,
  startIndex: number,
  getNameTraits: (names: string) => NameTraits,
): OpenElement {
  const { class: className = '', id = '', itemprop = '', 'data-testid': testId = '', href, style } = attributes;
  const isBlock = BLOCK_TAG_NAMES.has(tagName);
  // Without their serial numbers, the names of a page are few.
  const traits = getNameTraits(isBlock ? `${className} ${id} ${itemprop} ${testId}`.replace(/\d+/g, '') : '');
  const isHidden = traits.isHidden || hasHidingAttribute(attributes);
  const isPreformatted =
    tagName === 'pre' || traits.isPreformatted || (style !== undefined && PREFORMATTED_STYLE.test(style));
  return {
    parent,
    tagName,
    isBlock,
    isStyled: !isBlock && className !== '',
    isNamedHeading: traits.isHeading,
    regionKind: traits.regionKind ?? (isBoilerplate(tagName, attributes) ? 'boilerplate' : null),
    startIndex,
    headingLevel: HEADING_LEVELS.get(tagName) ?? parent.headingLevel,
    depth: parent.depth + (isBlock ? 1 : 0),
    listDepth: parent.listDepth + (tagName === 'li' ? 1 : 0),
    isBold: parent.isBold || tagName === 'b' || tagName === 'strong',
    isLink: parent.isLink || tagName === 'button' || (tagName === 'a' && href !== undefined),
    isHidden: parent.isHidden || isHidden,
    isRecipeName: traits.isRecipeName,
    isPreformatted: parent.isPreformatted || isPreformatted,
    itemCount: 0,
  };
}
