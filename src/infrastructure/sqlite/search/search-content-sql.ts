import { FIELD_KINDS, type FieldKind } from '@domain/search/search-content';

/**
 * The fields of each kind as a JSON array, for a row of `recipes`. The indexes give them the order of `getFieldsByKind`,
 * and ORDER BY would double the time. The migration to schema 2 also runs these, so they use no column of a later schema.
 */
export const FIELD_LIST_SQL: Readonly<Record<FieldKind | 'tag', string>> = {
  title: 'json_array(title)',
  ingredient: `(
    SELECT json_group_array(
      json_object('quantity', quantity, 'quantityMax', quantityMax, 'unit', unit, 'name', name, 'note', note))
    FROM sections CROSS JOIN ingredients ON sectionId = sections.id WHERE recipeId = recipes.id)`,
  section: '(SELECT json_group_array(title) FROM sections WHERE recipeId = recipes.id)',
  cookingNote: "(SELECT json_group_array(value ->> 'note') FROM json_each(cookingLogJson))",
  description: 'json_array(description)',
  step: `(
    SELECT json_group_array(text) FROM sections CROSS JOIN steps ON sectionId = sections.id WHERE recipeId = recipes.id)`,
  notes: 'json_array(notes)',
  source: 'json_array(source)',
  tag: '(SELECT json_group_array(tagId) FROM recipeTags WHERE recipeId = recipes.id)',
};

/** The JSON of a `FieldsByKind`, for a row of `recipes`. */
export const FIELDS_BY_KIND_SQL = `json_object(${FIELD_KINDS.map((kind) => `'${kind}', json(${FIELD_LIST_SQL[kind]})`).join()})`;
