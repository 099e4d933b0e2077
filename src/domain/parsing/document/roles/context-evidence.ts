import { isProse } from './analyse-lines';
import type { PositionedLine } from './positions';
import type { ContextEvidence } from './weights';
import type { Part } from '../lines/part-headings';
import { listStems } from '../lines/phrases';
import { getMatchRatio } from '../lines/text-features';

/** In lines. */
const NEAR_DISTANCE = 5;
const MAX_UNKNOWN_FOOD_RATIO = 0.6;
const COOKING_EVIDENCE = ['anyFood', 'timing', 'instruction', 'cookingVerb', 'kitchenWord', 'directionWord'] as const;

/** Returns true for what may name a dish, and false for a line that leads up to the recipe, as in a chat. */
function isName({ insertion, evidence }: PositionedLine): boolean {
  const { greeting, runningHead, collection, sentence, manyWords, clause } = evidence;
  if (insertion !== null || greeting || runningHead || collection || sentence || (manyWords && clause)) return false;
  const { narrative, smallTalk, titleCase, upperCase, lowerCase, oneWord, fewWords, anyFood } = evidence;
  const isChat = (narrative || smallTalk) && !upperCase && (!anyFood || (lowerCase && !fewWords));
  return titleCase || (!isChat && (anyFood || oneWord));
}

/** Returns, for each of `lines`, the evidence in where it stands and in what the other lines say. */
export function listContextEvidence(lines: readonly PositionedLine[]): ContextEvidence[] {
  const findHeading = (part: Part): number =>
    lines.findIndex(({ headedPart, position }) => headedPart === part && position === part);
  const nameIndex = lines.findIndex(isName);
  const amountIndex = lines.findIndex(({ insertion, evidence }) => !insertion && evidence.amount && evidence.food);
  const header = amountIndex === -1 ? lines : lines.slice(0, amountIndex);
  const fields = header.flatMap((analysis) => analysis.fields);
  const title = fields.find(({ name, value }) => name === 'title' && value !== '')?.value;
  const hasSubject = fields.some(({ name }) => name === 'subject');
  // An article may discuss the ingredients under the same heading as the list that follows it.
  const listHeadingIndex = header.findLastIndex(({ headedPart }) => amountIndex > 0 && headedPart === 'ingredient');
  const [ingredientsIndex, stepsIndex] = [Math.max(findHeading('ingredient'), listHeadingIndex), findHeading('step')];
  const measures = lines.filter(({ evidence }) => evidence.measure);
  const hasUnknownFoods = getMatchRatio(measures, ({ evidence }) => !evidence.food) > MAX_UNKNOWN_FOOD_RATIO;
  // An element's name counts only if the wording bears it out, since "preparation" may also name a time.
  const hasStepRegion = lines.some((analysis) => analysis.line.region === 'step' && isProse(analysis));
  const author = header.findLast(({ line }) => amountIndex > 0 && line.sender !== undefined)?.line.sender;

  const ingredientStems = new Set<string>();
  let [sender, itemNumber, proseIndex, measureIndex, instructionIndex] = [author, NaN, -1, -1, -1];
  return lines.map((analysis, index) => {
    const { line, words, headedPart, evidence, position } = analysis;
    const [previous, next] = [lines[index - 1], lines[index + 1]];
    const nextLines = lines.slice(index + 1, index + 1 + NEAR_DISTANCE);
    const isMeasured = evidence.measure || (evidence.amount && evidence.food);
    const isAboveLink = next?.insertion === 'reference' || next?.line.role === 'note' || next?.line.text[0] === '#';
    const followsInstruction = instructionIndex > measureIndex && measureIndex !== -1;
    const stems = listStems(words);
    sender = line.sender ?? sender;
    const contextEvidence = {
      ingredientsHeading: headedPart === 'ingredient',
      stepsHeading: headedPart === 'step',
      otherHeading: headedPart !== null && headedPart !== 'ingredient' && headedPart !== 'step',
      partCaption: headedPart === null && analysis.offset === 0,
      field: analysis.fields.length > 0,

      firstName: index === nameIndex,
      otherTitle: title !== undefined && title !== line.text,
      subject: hasSubject && index !== nameIndex,
      otherSender: author !== undefined && sender !== author,
      namesIngredient: !evidence.amount && !evidence.qualifier && stems.some((stem) => ingredientStems.has(stem)),

      aboveAmounts: index < amountIndex,
      aboveIngredientsHeading: index < ingredientsIndex && position !== 'step',
      aboveStepsHeading: index < stepsIndex,
      nearStepsHeading:
        position !== 'step' && nextLines.some((other) => other.position === 'step' && other.offset === 0),
      aboveFields: nextLines.some((other) => other.fields.length > 0),
      aboveLink: isAboveLink && !evidence.anyFood && !evidence.timing,
      nextNumber: evidence.number && line.markerValue === itemNumber + 1,
      belowAmount: previous?.insertion === null && previous.evidence.amount,
      belowSectionPhrase: previous?.evidence.sectionPhrase === true && evidence.food,
      followsMeasures: proseIndex < measureIndex,
      afterInstruction: followsInstruction,
      offTopic: followsInstruction && !COOKING_EVIDENCE.some((name) => evidence[name]),
      farFromMeasure:
        index - measureIndex > NEAR_DISTANCE && !isMeasured && !nextLines.some((other) => other.evidence.measure),

      underIngredients: position === 'ingredient',
      underSteps: position === 'step',
      underNotes: position === 'note' || position === 'tip',
      underAside: position === 'aside',
      afterEnd: position === 'end',
      // Stands in for the foods and verbs that no lexicon has.
      unknownLanguage: hasUnknownFoods && (position === 'ingredient' || position === 'step'),
      inIngredientRegion: line.region === 'ingredient',
      inStepRegion: line.region === 'step',
      outsideStepRegion: hasStepRegion && line.region !== 'step' && line.region !== 'ingredient',
    };
    if (evidence.number) itemNumber = line.markerValue;
    if (isProse(analysis)) proseIndex = index;
    if (isMeasured) measureIndex = index;
    if (evidence.instruction) instructionIndex = index;
    if (isMeasured || (evidence.onlyFood && index > nameIndex)) stems.forEach((stem) => ingredientStems.add(stem));
    return contextEvidence;
  });
}
