/**
 * Returns the loaded page as HTML that stands alone, with its address and, if the site allows, its main photo.
 * The share extension runs this function's source in Safari, so it may refer to nothing outside itself.
 *
 * @param {Document} page
 * @param {string} pageUrl
 * @returns {string}
 */
function capturePage(page, pageUrl) {
  const MIN_PHOTO_SIDE = 300;
  const MAX_PHOTO_SIDE = 1200;
  const JPEG_QUALITY = 0.8;

  /** @param {HTMLImageElement} image */
  function encodePhoto(image) {
    const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(image.naturalWidth, image.naturalHeight));
    const canvas = page.createElement('canvas');
    canvas.width = image.naturalWidth * scale;
    canvas.height = image.naturalHeight * scale;
    try {
      canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
    } catch {
      // The pixels of an image from another origin are not readable.
      return image.src;
    }
  }

  // The images of a document without a window make no requests.
  const copy = page.implementation.createHTMLDocument('').importNode(page.documentElement, true);

  const photoIndex = [...page.querySelectorAll('img')].findIndex(
    (image) =>
      Math.min(image.naturalWidth, image.naturalHeight) >= MIN_PHOTO_SIDE && !image.closest('a, aside, footer, nav'),
  );
  copy.querySelectorAll('img')[photoIndex]?.setAttribute('src', encodePhoto(page.querySelectorAll('img')[photoIndex]));

  // The page passes through UserDefaults, which holds 4 MB.
  copy.querySelectorAll('script:not([type*="ld+json" i]), style, svg, noscript, iframe, link').forEach((element) => {
    element.remove();
  });

  const link = copy.ownerDocument.createElement('link');
  link.setAttribute('rel', 'canonical');
  link.setAttribute('href', pageUrl);
  copy.prepend(link);
  return copy.outerHTML;
}

module.exports = { capturePage };
