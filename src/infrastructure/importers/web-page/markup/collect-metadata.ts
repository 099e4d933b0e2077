import { cleanLine } from '@domain/text/clean-text';

import type { PageCollector, PageMetadata } from './page';

const JSON_LD_TYPE = /ld\+json/i;

export function createMetadataCollector(): PageCollector<PageMetadata> {
  const jsonLdScripts: string[] = [];
  const valuesByName = new Map<string, string>();
  let capture: { readonly tagName: string; text: string } | null = null;

  function addValue(name: string, value: string): void {
    if (!valuesByName.has(name)) valuesByName.set(name, value);
  }

  function listValues(...names: string[]): string[] {
    return names.map((name) => cleanLine(valuesByName.get(name) ?? '')).filter((value) => value !== '');
  }

  return {
    openElement(tagName, { type = '', rel, href = '', property, name = '', content = '' }) {
      if (tagName === 'title' || (tagName === 'script' && JSON_LD_TYPE.test(type))) capture = { tagName, text: '' };
      else if (tagName === 'link' && rel === 'canonical') addValue(rel, href);
      else if (tagName === 'meta') addValue((property ?? name).toLowerCase(), content);
    },

    addText(text) {
      if (capture !== null) capture.text += text;
    },

    closeElement() {
      if (capture?.tagName === 'script') jsonLdScripts.push(capture.text);
      else if (capture !== null) addValue(capture.tagName, capture.text);
      capture = null;
    },

    getResult: () => ({
      jsonLdScripts,
      urls: listValues('canonical', 'og:url'),
      titles: listValues('og:title', 'title'),
      descriptions: listValues('og:description', 'description'),
      imageUrls: listValues('og:image', 'twitter:image'),
    }),
  };
}
