import { type Block, isListPart, parsePartHeading } from './part-headings';
import { isInstruction } from '../lines/is-instruction';
import { endsSentence, removeTrailingColon, startsWithQuantity } from '../lines/text-features';
import { createHeadingLine, type TextLine } from '../lines/text-line';
import { isPurposePhrase } from '../sections/ingredient-headings';

const SHORT_CAPITALISED_LINE = new RegExp(String.raw`^\p{Lu}\S*(?: \S+){0,4}$`, 'u');

/** Returns true for a Markdown heading that closes the steps, because it is not below their own heading. */
function closesSteps(line: TextLine, nextLine: TextLine | undefined, stepsHeading: TextLine | null): boolean {
  if (line.marker !== 'heading' || stepsHeading?.marker !== 'heading' || nextLine === undefined) return false;
  const introducesSteps = nextLine.marker === 'number' || /\d/.test(line.text) || isInstruction(nextLine.text);
  return line.markerValue <= stepsHeading.markerValue && !introducesSteps;
}

function isMarkedName({ text, marker, isEmphasised }: TextLine): boolean {
  return marker === 'heading' || isEmphasised || isPurposePhrase(removeTrailingColon(text));
}

/** Returns true for a few words that are no step, such as "Cheese sauce". */
function isPlainName({ text, marker }: TextLine): boolean {
  return marker === null && SHORT_CAPITALISED_LINE.test(text) && !endsSentence(text) && !isInstruction(text);
}

/** Returns the names above each "Ingredients" of a recipe that has one for every component, such as "Pastry". */
function findComponentNames(lines: readonly TextLine[], openedBlocks: readonly (Block | null)[]): Set<TextLine> {
  const firstStepsIndex = openedBlocks.findIndex((block) => block?.part === 'steps');
  const names = lines.filter(
    (line, index) =>
      index > 0 &&
      openedBlocks[index] === null &&
      openedBlocks[index + 1]?.part === 'ingredients' &&
      (isMarkedName(line) || (index > firstStepsIndex && firstStepsIndex !== -1 && isPlainName(line))),
  );
  const hasComponents = openedBlocks.filter((block) => block?.part === 'ingredients').length > 1;
  return new Set(hasComponents ? names : []);
}

/** A blog post discusses its ingredients and steps under the same headings as the recipe card that follows it. */
function moveArticleToNotes(blocks: Block[]): Block[] {
  const cardIndex = blocks.findIndex(
    ({ part, lines }) => part === 'ingredients' && lines.some(({ text }) => startsWithQuantity(text)),
  );
  const hasArticle = blocks.some(
    ({ part, lines }, index) =>
      index < cardIndex && part === 'ingredients' && lines.filter(({ text }) => endsSentence(text)).length > 1,
  );
  if (!hasArticle) return blocks;
  return blocks.map((block, index) =>
    index < cardIndex && isListPart(block.part) ? { ...block, part: 'notes' } : block,
  );
}

/** Splits `lines` at the headings of a recipe's parts. The first block holds the lines before any heading. */
export function splitIntoBlocks(lines: readonly TextLine[]): Block[] {
  const openedBlocks = lines.map(parsePartHeading);
  const componentNames = findComponentNames(lines, openedBlocks);

  let block: Block = { part: 'introduction', heading: null, lines: [] };
  let componentHeadings: TextLine[] = [];
  const blocks = [block];

  function openBlock(nextBlock: Block): void {
    block = { ...nextBlock, lines: [...(isListPart(nextBlock.part) ? componentHeadings : []), ...nextBlock.lines] };
    blocks.push(block);
  }

  lines.forEach((line, index) => {
    const openedBlock = openedBlocks[index];
    const isWithinSteps = block.part === 'steps';
    if (componentNames.has(line)) {
      componentHeadings = [createHeadingLine(line.text)];
    } else if (isWithinSteps && openedBlock?.part === 'steps' && openedBlock.lines.length === 0) {
      // "Preparation" under "Method" names a section.
      block.lines.push(createHeadingLine(line.text));
    } else if (openedBlock) {
      openBlock(openedBlock);
    } else if (isWithinSteps && block.lines.length > 0 && closesSteps(line, lines[index + 1], block.heading)) {
      openBlock({ part: 'notes', heading: line, lines: [line] });
    } else {
      block.lines.push(line);
    }
  });
  return moveArticleToNotes(blocks);
}
