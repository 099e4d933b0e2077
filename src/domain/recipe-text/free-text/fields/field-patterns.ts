export type FieldName =
  | 'title'
  | 'subject'
  | 'description'
  | 'servings'
  | 'yield'
  | 'prepTime'
  | 'cookTime'
  | 'totalTime'
  | 'otherTime'
  | 'source'
  | 'author'
  | 'tags'
  | 'other';

/** Sources of regular expressions. Where one label starts with another, the longer one comes first. */
type LabelPatterns = readonly (readonly [FieldName, readonly string[]])[];

/** Labels whose value is a count or a duration. Several may share a line, and the colon is optional. */
export const NUMERIC_LABEL_PATTERNS: LabelPatterns = [
  [
    'servings',
    [
      '(?:number of )?servings|serving(?! size)|serves|feeds|portion(?:en|er|s)?|personen|(?:nombre de )?personnes',
      'porciones|raciones|comensales|porzioni|dosi(?: per)?|porções|porties',
    ],
  ],
  ['yield', ['yields?|makes|cuts into|ergibt|rendement|rinde|rendimento']],
  [
    'prepTime',
    [
      '(?:temps de )?préparation|(?:tiempo de )?preparación|(?:tempo di )?preparazione|tempo de preparo',
      'prep(?:aration|\\.)?(?: ?time)?|(?:active|hands[- ]on)(?: time)?',
      '(?:arbeits|vorbereitungs|zubereitungs)zeit|vorbereitung|zubereitung|(?:voor)?bereidingstijd',
    ],
  ],
  [
    'cookTime',
    [
      '(?:cook(?:ing)?|bak(?:e|ing))(?: ?time)?|oven time|(?:koch-?/back|koch|back|gar)zeit|(?:kook|oven|bak)tijd',
      '(?:temps de )?cuisson|(?:tiempo de )?cocción|(?:tempo di )?cottura',
    ],
  ],
  ['totalTime', ['(?:temps|tiempo|tempo) totale?|total(?: ?time)?|ready in|takes|time|gesamtzeit|dauer|totale tijd']],
  [
    'otherTime',
    [
      '(?:rest|wait|chill|cool|freez|ris|pro[ov]|marin|soak|stand|additional|inactive)[a-z]* time',
      '(?:ruhe|kühl|geh|warte)zeit|(?:temps de )?repos|(?:tiempo de )?reposo',
    ],
  ],
];

/** Labels whose value is any text after a colon. */
export const TEXT_LABEL_PATTERNS: LabelPatterns = [
  ['title', ['title|recipe(?: name)?|name|titel|rezept|titre|recette|título|receta']],
  ['subject', ['subject|betreff|objet|asunto']],
  ['description', ['description|summary|beschreibung']],
  ['source', ['source(?: url)?|url|link|original(?: recipe)?|quelle|fuente|fonte|bron']],
  ['author', ['author|from the kitchen of|(?:recipe )?by|credits?|autor|auteur']],
  ['tags', ['tags?|categor(?:y|ies)|course|cuisine|kategorien?|catégories?']],
  [
    'other',
    [
      'from|to|cc|date|sent|published|updated|keywords?|rating|difficulty|(?:skill )?level|cost|diet|calories',
      'serving size|schwierigkeit(?:sgrad)?|difficulté|dificultad|oven(?: temp(?:erature)?)?(?=: ?\\d[^.]{0,30}$)',
      // A recipe card's "Method: Stovetop" names a technique and does not head the steps.
      'method(?=: (?:\\w+(?:ing|ed)|stove ?top|oven|no[- ]\\w+|slow cooker|instant pot|air fryer|blender)$)',
    ],
  ],
];
