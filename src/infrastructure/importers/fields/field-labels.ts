import memoize from 'lodash/memoize';

import type { ListName } from '@domain/languages/word-lists';
import { isTimeUnit } from '@domain/parsing/document/lines/line-wording';
import { isPhrase, listWords } from '@domain/parsing/document/lines/phrases';
import { createPhraseSet, matchPhrase, type PhraseList } from '@domain/text/phrase-index';

interface FieldVocabulary {
  /** The headings and labels with which a recipe's text names the field. */
  readonly listNames: readonly ListName[];
  /** The names that only a column or a metadata key has, in English, German, French, Spanish, Italian and Dutch. */
  readonly names: PhraseList;
}

const VOCABULARIES = {
  title: {
    listNames: ['titleLabels'],
    names: `recipe title, dish, dish name, rezeptname, rezepttitel, gericht, nom, nom de la recette, plat, nombre,
      nombre de la receta, plato, nome, nome ricetta, nome della ricetta, piatto, naam, receptnaam, gerecht`,
  },
  description: { listNames: ['descriptionHeadings'], names: 'intro, headnote' },
  yieldText: {
    listNames: ['servingsLabels', 'yieldLabels'],
    names: 'recipe yield, quantity, people, cantidad, quantità',
  },
  prepTime: { listNames: ['prepTimeLabels'], names: 'time prep, working time' },
  cookTime: { listNames: ['cookTimeLabels'], names: 'time cook' },
  waitingTime: { listNames: ['otherTimeLabels'], names: 'waiting, rest, resting' },
  totalTime: {
    listNames: ['totalTimeLabels'],
    names: 'time required, duration, zeit, dauer, temps, durée, tiempo, duración, tempo, durata, tijd, duur',
  },
  ingredients: { listNames: ['ingredientHeadings'], names: 'recipe ingredient, zutat, ingrediente' },
  steps: { listNames: ['stepHeadings', 'stepLabels'], names: 'recipe, rezept, recette, receta, ricetta, recept' },
  notes: {
    listNames: ['noteHeadings'],
    names: `note, comment, comments, remarks, notiz, bemerkung, bemerkungen, kommentar, commentaire, commentaires, nota,
      notas, comentarios, commenti, notitie, opmerking`,
  },
  source: {
    listNames: ['sourceLabels', 'authorLabels'],
    // Beside "Recipe name", "Name" is that of the cook.
    names: 'source name, source author, website, recipe url, submitted by, your name, name, nom, nombre, nome, naam',
  },
  tags: {
    listNames: ['tagsLabels'],
    names: `keywords, labels, meal type, cookbook, section, schlagwörter, mots clés, étiquettes, etiquetas, etichette,
      categorieën, trefwoorden`,
  },
  rating: {
    listNames: [],
    names: `rating, my rating, stars, bewertung, sterne, évaluation, étoiles, valoración, puntuación, estrellas,
      valutazione, voto, stelle, beoordeling, waardering, sterren`,
  },
  favourite: { listNames: [], names: 'favourite, favorite, favorit, favori, favorito, favorita, preferito, favoriet' },
  image: {
    listNames: [],
    names: `image, images, photo, photos, picture, pictures, image url, photo url, original picture, bild, foto, imagen,
      immagine, afbeelding`,
  },
} satisfies Record<string, FieldVocabulary>;

export type LabelledFieldName = keyof typeof VOCABULARIES;

/** The name of a column, or a key of metadata. */
export interface FieldLabel {
  readonly text: string;
  /** The fields that it may name, the most likely first: "Preparation" is a time or the steps. */
  readonly fieldNames: readonly LabelledFieldName[];
  /** The unit of the bare numbers under it, as in "Cook time (hours)", or an empty string. */
  readonly timeUnit: string;
}

const MAX_LABEL_LENGTH = 60;

const getNameSet = memoize((fieldName: LabelledFieldName) => createPhraseSet(VOCABULARIES[fieldName].names));

/** Letter case, accents, camel case, punctuation, a number ("Step 2") and a remark in brackets do not matter. */
export function parseFieldLabel(text: string): FieldLabel {
  const spacedText = text.slice(0, MAX_LABEL_LENGTH).replace(/([a-z])([A-Z])|_/g, '$1 $2');
  const timeUnit = listWords(spacedText).slice(1).find(isTimeUnit)?.text ?? '';
  const words = listWords(spacedText.replace(/[([].*| (?:in|en) \w+\W*$/i, '')).filter(
    (word) => word.kind !== 'number' && word.text !== timeUnit,
  );
  const isFieldName = (fieldName: LabelledFieldName): boolean =>
    matchPhrase(words, 0, getNameSet(fieldName))?.endIndex === words.length ||
    VOCABULARIES[fieldName].listNames.some((listName) => isPhrase(words, listName));
  const fieldNames = words.length === 0 ? [] : (Object.keys(VOCABULARIES) as LabelledFieldName[]).filter(isFieldName);
  return { text: text.trim(), fieldNames, timeUnit };
}
