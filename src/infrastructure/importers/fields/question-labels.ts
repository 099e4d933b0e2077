import { listWords } from '@domain/parsing/document/lines/phrases';
import { createPhraseSet, matchPhrase, type PhraseIndex, type PhraseList } from '@domain/text/phrase-index';

import type { FieldLabel, LabelledFieldName } from './field-labels';

/** The words by which a question asks for a field, in the six languages. The first entry that matches decides. */
const KEYWORDS: readonly (readonly [LabelledFieldName, PhraseList])[] = [
  [
    'source',
    `your name, first name, last name, full name, who, dein name, ihr name, heißt du, wem, votre nom, ton nom, de qui,
      tu nombre, quién, tuo nome, ti chiami, chi, je naam, jouw naam, heet je, van wie`,
  ],
  [
    'prepTime',
    'prep time, preparation time, vorbereitungszeit, temps de préparation, tiempo de preparación, tempo di preparazione, voorbereidingstijd',
  ],
  [
    'cookTime',
    'cook time, cooking time, baking time, kochzeit, backzeit, temps de cuisson, tiempo de cocción, tempo di cottura, kooktijd',
  ],
  ['totalTime', 'how long, total time, wie lange, combien de temps, cuánto tiempo, quanto tempo, hoe lang'],
  [
    'yieldText',
    'how many people, does it serve, does it feed, does it make, servings, portions, personen, portionen, personnes, personas, raciones, persone, porzioni, porties',
  ],
  [
    'title',
    'name, title, called, titel, heißt, nom, titre, s’appelle, nombre, título, se llama, nome, titolo, si chiama, naam, heet',
  ],
  [
    'ingredients',
    `ingredient, ingredients, what's in it, what goes in, you need, zutaten, brauche, braucht, brauchst, faut,
      ingredientes, necesitas, ingredienti, cosa serve, ingrediënten, nodig`,
  ],
  ['notes', 'notes, tips, comments, tipps, astuces, conseils, consejos, consigli'],
  [
    'steps',
    `instructions, directions, method, steps, how to, how do you, how is it, zubereitung, zubereitet, anleitung, wie wird,
      wie geht's, wie machst du, préparation, préparer, étapes, preparación, pasos, se prepara, se hace, preparazione, procedimento,
      si prepara, si fa, bereiding, bereidingswijze, hoe maak je`,
  ],
];

/** A shorter label without a question mark, such as "Company name", names something else. */
const MIN_REQUEST_WORD_COUNT = 3;

function findAskedField(text: string): LabelledFieldName | undefined {
  const words = listWords(text.replace(/\(.*/, ''));
  if (words.length < MIN_REQUEST_WORD_COUNT && !text.includes('?')) return undefined;
  const hasKeyword = (phrases: PhraseIndex): boolean =>
    words.some((_word, index) => matchPhrase(words, index, phrases));
  return KEYWORDS.find(([, phraseList]) => hasKeyword(createPhraseSet(phraseList)))?.[0];
}

/** Gives each field that none of `labels` names to the first that asks for it, as a form's "How do you make it?" does. */
export function resolveQuestions(labels: readonly FieldLabel[]): FieldLabel[] {
  const takenNames = new Set(labels.flatMap(({ fieldNames }) => (fieldNames.length === 1 ? fieldNames : [])));
  return labels.map((label) => {
    const fieldName = label.fieldNames.length === 0 ? findAskedField(label.text) : undefined;
    if (fieldName === undefined || takenNames.has(fieldName)) return label;
    takenNames.add(fieldName);
    return { ...label, fieldNames: [fieldName] };
  });
}
