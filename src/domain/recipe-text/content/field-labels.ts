/** The names under which fields are written into a recipe's notes and into shared text. */
export const FIELD_LABELS = {
  title: 'Full title',
  description: 'Description, continued',
  source: 'Source',
  servings: 'Servings',
  yieldText: 'Yield',
  prepTime: 'Prep time',
  cookTime: 'Cook time',
  totalTime: 'Total time',
  sectionTitle: 'Full section name',
  ingredient: 'Full ingredient',
  ingredients: 'More ingredients',
  step: 'Step, continued',
  steps: 'More steps',
  tags: 'Tags',
} as const;

/** Returns `text` after its label, or under it if `text` has several lines. */
export function formatLabelledText(label: string, text: string): string {
  if (label === '') return text;
  return `${label}:${text.includes('\n') ? '\n' : ' '}${text}`;
}
