import type { TextLine } from '@domain/parsing/document/lines/text-line';

/** What an element's tag, role or names say that it holds. `boilerplate` is menus, comments, adverts and the like. */
export type RegionKind = NonNullable<TextLine['region']> | 'boilerplate';

/** The lines of one element, from `startIndex` up to but not including `endIndex`. */
export interface PageRegion {
  readonly kind: RegionKind;
  readonly startIndex: number;
  readonly endIndex: number;
}

export interface PageLine {
  readonly text: string;
  /** From 1 to 6 in a heading, and otherwise 0. */
  readonly headingLevel: number;
  /** For the first line of a list item, its number in an ordered list and 0 in any other. Otherwise null. */
  readonly itemNumber: number | null;
  /** The number of blocks around the line. */
  readonly depth: number;
  /** The number of list items around the line, apart from the one that it starts. */
  readonly listDepth: number;
  readonly isBold: boolean;
  readonly isLink: boolean;
  /** True in a block that shows only after a tap, or on another screen size. */
  readonly isHidden: boolean;
  /** True in an element that is named as the title of a recipe. */
  readonly isRecipeName: boolean;
}

/** Returns true for the heading of an article. That of a site's logo is a link. */
export function isTopHeading({ headingLevel, isLink }: PageLine): boolean {
  return headingLevel === 1 && !isLink;
}

export interface PageImage {
  /** The addresses of the image in each of its sizes, as written. */
  readonly urls: readonly string[];
  readonly altText: string;
  /** The index of the line that follows the image. */
  readonly lineIndex: number;
}

/** What a browser would show of a page. */
export interface PageBody {
  readonly lines: readonly PageLine[];
  /** Each region precedes those that enclose it. */
  readonly regions: readonly PageRegion[];
  readonly images: readonly PageImage[];
}

/** What a page says about itself. In each list, the most reliable value is first. */
export interface PageMetadata {
  readonly jsonLdScripts: readonly string[];
  readonly urls: readonly string[];
  readonly titles: readonly string[];
  readonly descriptions: readonly string[];
  readonly imageUrls: readonly string[];
}

export type Page = PageBody & PageMetadata;

export type Attributes = Readonly<Record<string, string | undefined>>;

/** Builds `Result` from the events of one pass over a page. */
export interface PageCollector<Result> {
  readonly openElement: (tagName: string, attributes: Attributes) => void;
  readonly addText: (text: string) => void;
  readonly closeElement: () => void;
  readonly getResult: () => Result;
}
