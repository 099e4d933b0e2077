import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { isTopHeading, type Page, type PageImage } from './markup/page';
import { createWordSet, getOverlapRatio } from './visible/word-overlap';
import { decodeImage, isDataUri } from '../containers/decode-image';

/** Returns the image at `url`, as the page writes it, or null if it was not saved with the page. */
export type ImageReader = (url: string) => Promise<Uint8Array | null>;

/** Smaller files are icons, thumbnails and placeholders. */
const MIN_PHOTO_BYTE_COUNT = 8_000;
const MIN_OVERLAP_RATIO = 0.5;
const MAX_IMAGE_COUNT = 300;
const MAX_URL_COUNT = 300;
const MAX_LABEL_LENGTH = 300;
/** How far below the title an image without other evidence may stand, in lines. */
const MAX_TITLE_DISTANCE = 25;
/** The size and the extension with which a site names each copy of a photo, as in "soup-300x200.jpg.webp". */
const VARIANT_SUFFIX = /(?:-\d+x\d+|-scaled)?(?:\.\w{3,4}){1,2}$/;
const NON_PHOTO_LABEL = /logo|avatar|author|profile|headshot|banner|\bicon/i;

function getFileStem(url: string): string {
  return url.slice(0, MAX_LABEL_LENGTH).split('?', 1).join().split('/').at(-1)?.replace(VARIANT_SUFFIX, '') ?? '';
}

/** Returns the addresses that may hold the photo of the dish, the likeliest first. */
function listPhotoUrls(page: Page, title: string, recipeImageUrls: readonly string[]): string[] {
  const declaredUrls = [...recipeImageUrls, ...page.imageUrls];
  const declaredStems = new Set(declaredUrls.map(getFileStem));
  const titleWords = createWordSet(title.slice(0, MAX_LABEL_LENGTH));
  const titleIndex = page.lines.findIndex(isTopHeading);

  function rankImage({ urls, altText, lineIndex }: PageImage): number {
    const stems = urls.map(getFileStem);
    const label = `${altText.slice(0, MAX_LABEL_LENGTH)} ${stems[0]}`;
    return [
      stems.some((stem) => declaredStems.has(stem)),
      getOverlapRatio(titleWords, createWordSet(label)) >= MIN_OVERLAP_RATIO,
      lineIndex >= titleIndex && lineIndex <= titleIndex + MAX_TITLE_DISTANCE && !NON_PHOTO_LABEL.test(label),
    ].indexOf(true);
  }

  const rankedImages = page.images
    .slice(0, MAX_IMAGE_COUNT)
    .map((image) => ({ ...image, rank: rankImage(image) }))
    .filter(({ rank }) => rank !== -1);
  return uniq([...declaredUrls, ...sortBy(rankedImages, 'rank').flatMap(({ urls }) => urls)]).slice(0, MAX_URL_COUNT);
}

/** Returns the photo of the recipe `title` among the images that were saved with `page`, or null. */
export async function findPhoto(
  page: Page,
  title: string,
  recipeImageUrls: readonly string[],
  readImage: ImageReader,
): Promise<Uint8Array | null> {
  for (const url of listPhotoUrls(page, title, recipeImageUrls)) {
    const image = isDataUri(url) ? decodeImage(url) : await readImage(url);
    if (image !== null && (image.length >= MIN_PHOTO_BYTE_COUNT || recipeImageUrls.includes(url))) return image;
  }
  return null;
}
