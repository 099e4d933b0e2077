import { cleanLine } from '@domain/text/clean-text';

import { BLOCK_TAG_NAMES, interpretNames, isInvisible, type NameTraits } from './element-kinds';
import { joinRow, MAX_CELL_COUNT } from './join-row';
import { createOpenElement, type OpenElement, ROOT_ELEMENT } from './open-element';
import type { Attributes, PageBody, PageCollector, PageImage, PageLine, PageRegion } from './page';

/** Soft hyphens, zero-width characters, and the private characters of icon fonts. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u2060\ue000-\uf8ff]/g;

function listImageUrls(attributes: Attributes): string[] {
  return Object.entries(attributes).flatMap(([name, value = '']) => {
    if (name.endsWith('srcset'))
      return value.split(/(?<=\s[\d.]{1,6}[wx]),|,\s/).map((source) => source.trim().split(/\s/, 1).join());
    return name.endsWith('src') ? value.trim() : [];
  });
}

/** Lays a page's text out in lines, as a browser does without the page's style sheets. */
export function createBodyCollector(): PageCollector<PageBody> {
  const lines: PageLine[] = [];
  const regions: PageRegion[] = [];
  const images: PageImage[] = [];
  const traitsByNames = new Map<string, NameTraits>();
  let element = { ...ROOT_ELEMENT };
  let invisibleDepth = 0;
  let pendingLine = { text: '', isBold: true, isLink: true };
  let pendingItemNumber: number | null = null;
  let isAfterStyledElement = false;
  let isAfterDigit = false;

  function getNameTraits(names: string): NameTraits {
    const traits = traitsByNames.get(names) ?? interpretNames(names);
    traitsByNames.set(names, traits);
    return traits;
  }

  function endLine(): void {
    if (pendingLine.text === '') return;
    const text = cleanLine(pendingLine.text.replace(INVISIBLE_CHARACTER, ''));
    if (text !== '') {
      const listDepth = element.listDepth - (pendingItemNumber === null ? 0 : 1);
      const { headingLevel, depth, isHidden, isRecipeName } = element;
      lines.push({
        ...pendingLine,
        text,
        headingLevel,
        depth,
        isHidden,
        isRecipeName,
        itemNumber: pendingItemNumber,
        listDepth,
      });
      pendingItemNumber = null;
    }
    pendingLine = { text: '', isBold: true, isLink: true };
  }

  function appendText(text: string): void {
    if (text.trim() !== '') {
      const isAfterNumberBox = isAfterStyledElement && isAfterDigit && /^[A-Za-zÀ-ÿ]/.test(text);
      pendingLine.text += isAfterNumberBox ? ` ${text}` : text;
      pendingLine.isBold &&= element.isBold || text.trim() === ':';
      pendingLine.isLink &&= element.isLink;
    } else if (pendingLine.text !== '') {
      pendingLine.text += ' ';
    }
    isAfterStyledElement = false;
    isAfterDigit = /\d/.test(text.slice(-1));
  }

  /** Joins the lines of the block that is closing if they are one row, and records its region. */
  function closeBlock({ tagName, regionKind, startIndex, depth, isNamedHeading }: OpenElement): void {
    endLine();
    if (tagName === 'li') pendingItemNumber = null;
    const firstLine = lines[startIndex];
    if (firstLine === undefined) return;
    const lineCount = lines.length - startIndex;
    if (lineCount === 1 && isNamedHeading) lines[startIndex] = { ...firstLine, isBold: true };
    const row = lineCount > 1 && lineCount <= MAX_CELL_COUNT ? joinRow(tagName, lines.slice(startIndex)) : null;
    if (row !== null) {
      lines.splice(startIndex, lineCount, { ...row, depth });
      while ((regions.at(-1)?.startIndex ?? -1) >= startIndex) regions.pop();
    }
    if (regionKind !== null) regions.push({ kind: regionKind, startIndex, endIndex: lines.length });
  }

  return {
    openElement(tagName, attributes) {
      if (invisibleDepth > 0 || isInvisible(tagName, attributes)) {
        invisibleDepth++;
        return;
      }
      // A style sheet puts each check box on a row of its own.
      if (BLOCK_TAG_NAMES.has(tagName) || attributes.type === 'checkbox') endLine();
      // Without the space, "1<sup>1</sup>/<sub>2</sub>" would be eleven halves.
      else if (isAfterStyledElement || (tagName === 'sup' && isAfterDigit)) appendText(' ');

      if (tagName === 'li') pendingItemNumber = element.tagName === 'ol' ? ++element.itemCount : 0;
      if (tagName === 'input' && attributes.type === 'number') appendText(` ${attributes.value ?? ''} `);
      if (tagName === 'img' || tagName === 'source') {
        images.push({ urls: listImageUrls(attributes), altText: attributes.alt ?? '', lineIndex: lines.length });
      }
      element = createOpenElement(element, tagName, attributes, lines.length, getNameTraits);
    },

    addText(text) {
      if (invisibleDepth > 0) return;
      if (!element.isPreformatted) return appendText(text);
      text.split('\n').forEach((segment, index) => {
        if (index > 0) endLine();
        appendText(segment);
      });
    },

    closeElement() {
      if (invisibleDepth > 0) {
        invisibleDepth--;
        return;
      }
      if (element.isBlock) closeBlock(element);
      isAfterStyledElement ||= element.isStyled;
      element = element.parent ?? element;
    },

    getResult() {
      endLine();
      return { lines, regions, images };
    },
  };
}
