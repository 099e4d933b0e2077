import once from 'lodash/once';

import type { Region } from '@domain/measures/unit';
import { foldText } from '@domain/text/fold-text';
import { createPhraseSet, matchPhrase } from '@domain/text/phrase-index';
import { type Token, tokenize } from '@domain/text/tokenize';

import { type Language, LANGUAGES } from './language';
import { REGION_MARKERS } from './region-markers';
import { WORDS_BY_LANGUAGE } from './words-by-language';

/** What a recipe's own text says about how to read it. It does not depend on the phone's settings. */
export interface RecipeLocale {
  readonly language: Language;
  /** Null without evidence. */
  readonly region: Region | null;
}

/** The start of a text decides, so that the time does not grow with its length. */
const MAX_SAMPLE_LENGTH = 4000;
const HOST_NAME = /[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63})+/;
const REGIONS: readonly Region[] = ['us', 'uk', 'au'];

const getLanguagesByMarker = once(() => {
  const languagesByMarker = new Map<string, Language[]>();
  for (const language of LANGUAGES) {
    for (const marker of foldText(WORDS_BY_LANGUAGE[language].markers).split(/\s+/)) {
      languagesByMarker.set(marker, [...(languagesByMarker.get(marker) ?? []), language]);
    }
  }
  return languagesByMarker;
});

const getRegionPhrases = once(() => REGIONS.map((region) => createPhraseSet(REGION_MARKERS[region].phrases)));

/** Returns the language that most of `tokens` mark. Without evidence, or in a tie with it, that is English. */
export function detectTokenLanguage(tokens: readonly Token[]): Language {
  const languagesByMarker = getLanguagesByMarker();
  const scores = { en: 0, de: 0, fr: 0, es: 0, it: 0, nl: 0 };
  tokens.forEach(({ key }) => languagesByMarker.get(key)?.forEach((language) => scores[language]++));
  return LANGUAGES.reduce((best, language) => (scores[language] > scores[best] ? language : best));
}

export function detectLanguage(text: string): Language {
  return detectTokenLanguage(tokenize(text.slice(0, MAX_SAMPLE_LENGTH)));
}

function detectWordingRegion(tokens: readonly Token[]): Region | null {
  const [usScore = 0, ukScore = 0, auScore = 0] = getRegionPhrases().map(
    (phrases) => tokens.filter((_, index) => matchPhrase(tokens, index, phrases) !== null).length,
  );
  if (usScore === Math.max(ukScore, auScore)) return null;
  if (usScore > Math.max(ukScore, auScore)) return 'us';
  return auScore > ukScore ? 'au' : 'uk';
}

function detectSourceRegion(source: string): Region | null {
  const [hostName = ''] = HOST_NAME.exec(source.toLowerCase()) ?? [];
  return (
    REGIONS.find((region) => REGION_MARKERS[region].hostSuffixes.some((suffix) => hostName.endsWith(suffix))) ?? null
  );
}

/** Returns the language of `text`, and the region that the web address in `source` or else the wording points to. */
export function detectLocale(text: string, source: string | null): RecipeLocale {
  const tokens = tokenize(text.slice(0, MAX_SAMPLE_LENGTH));
  return {
    language: detectTokenLanguage(tokens),
    region: detectSourceRegion(source ?? '') ?? detectWordingRegion(tokens),
  };
}
