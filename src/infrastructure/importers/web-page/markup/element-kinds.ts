import type { Attributes, RegionKind } from './page';

function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.split(/\s+/));
}

export const BLOCK_TAG_NAMES = createNameSet(`address article aside blockquote body br caption center dd details dialog
  div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section
  summary table td th tr ul`);

const INVISIBLE_TAG_NAMES = createNameSet(
  'audio canvas datalist del iframe noscript object s script select strike style svg textarea title video',
);
const BOILERPLATE_TAG_NAMES = createNameSet('aside dialog figcaption footer nav');
const BOILERPLATE_ROLES = createNameSet('alertdialog complementary contentinfo dialog menu navigation search');

/** The conventional classes of text for screen readers, and of a text that shows on hover. */
const INVISIBLE_CLASS =
  /(?:^|\s)(?:\w\w?-)?(?:sr-only|visually-?hidden|screen-reader-\w+|tooltip-?(?:text|content))(?:$|\s)/i;
const HIDING_STYLE = /display: ?none|visibility: ?hidden/i;
const HIDING_CLASS = /(?:^|\s)(?:hide|hidden|is-hidden|d-none)(?:$|\s)|imperial/i;
export const PREFORMATTED_STYLE = /white-?space(?:: ?|-)pre/;

const WORD_BOUNDARY = /(?<=[a-z])(?=[A-Z])|[_-]+/g;
const HEADING_NAME = /head(?:ing|er|line)\b|\bsub ?title|\b(?:group|section) (?:name|title)/;
const RECIPE_NAME = /\brecipes? (?:card )?(?:name|title)\b/;

/**
 * The stems with which authors name elements, in the six languages. They are identifiers in markup, so they are not in
 * a lexicon. The first pattern that matches decides.
 */
const REGION_PATTERNS: readonly (readonly [RegionKind, RegExp])[] = [
  ['aside', /nutri|naehrwert|nahrwert|voedingsw|equipment|utensil|ustensil/],
  ['boilerplate', /\b(?:[ck]omment(?:s|list|are?|aires?|i)?|comentarios?|reacties|respond|reviews?|disqus)\b/],
  ['boilerplate', /\b(?:nav|navbar|navigation|menu|breadcrumbs?|sidebar|related|newsletter|subscribe|toc)\b/],
  ['boilerplate', /\b(?:share|sharing|social|ads?|advert\w*|promo|consent|modal|popup|caption|credits?|ratings?)\b/],
  ['ingredient', /ingredi|zutaten/],
  ['step', /instruc|direction|\bmethod|\bsteps?\b|prepara[tcz]|zubereitung|anleitung|schritt|etape|\bpasos?\b/],
  ['step', /procedim|bereiding|\bstap(?:pen)?\b/],
  ['note', /\b(?:notes|tips|tipps?|notizen|astuces?|notas|consejos|consigli)\b/],
];

/** What the class, id and item property of an element say about it. */
export interface NameTraits {
  readonly regionKind: RegionKind | null;
  readonly isHidden: boolean;
  readonly isHeading: boolean;
  readonly isRecipeName: boolean;
  readonly isPreformatted: boolean;
}

/** Returns true for an element whose text is never part of the page's content. */
export function isInvisible(tagName: string, attributes: Attributes): boolean {
  // A saved page holds each shadow tree in a template.
  if (tagName === 'template') return !('shadowrootmode' in attributes || 'shadowmode' in attributes);
  if (INVISIBLE_TAG_NAMES.has(tagName) || attributes.role === 'tooltip') return true;
  // A hidden block may be the closed tab that holds the steps, and a hidden heading still names its list.
  if (BLOCK_TAG_NAMES.has(tagName)) return false;
  return hasHidingAttribute(attributes) || (attributes.class !== undefined && INVISIBLE_CLASS.test(attributes.class));
}

export function hasHidingAttribute({ hidden, style }: Attributes): boolean {
  return hidden !== undefined || (style !== undefined && HIDING_STYLE.test(style));
}

export function isBoilerplate(tagName: string, { role = '' }: Attributes): boolean {
  return BOILERPLATE_TAG_NAMES.has(tagName) || BOILERPLATE_ROLES.has(role);
}

/** Returns what `names`, such as "recipeSteps card__body", say about an element. */
export function interpretNames(names: string): NameTraits {
  const words = names.replace(WORD_BOUNDARY, ' ').toLowerCase();
  return {
    regionKind: REGION_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null,
    isHidden: HIDING_CLASS.test(names),
    isHeading: HEADING_NAME.test(words),
    isRecipeName: RECIPE_NAME.test(words),
    isPreformatted: PREFORMATTED_STYLE.test(names),
  };
}
