// Builders of SQL expressions whose value is JSON text. They concatenate it, because `json_object` and
// `json_group_array` cannot omit a member, and need the result of each subquery to be parsed again.

/** Has a member for each of `columnNames`, and for each of the JSON `expressions` that is not SQL's NULL. */
export function buildJsonObjectSql(columnNames: readonly string[], expressions: Record<string, string> = {}): string {
  const members = [...columnNames.map((name) => [name, `json_quote(${name})`]), ...Object.entries(expressions)];
  return `concat('{', concat_ws(',', ${members.map(([name, json]) => `'"${name}":' || ${json}`).join(', ')}), '}')`;
}

/** Has the JSON expression `element` for each of `rows`. */
export function buildJsonArraySql(element: string, rows: string, order = 'position'): string {
  return `(SELECT concat('[', group_concat(${element} ORDER BY ${order}), ']') FROM ${rows})`;
}

export function buildJsonBooleanSql(columnName: string): string {
  return `iif(${columnName}, 'true', 'false')`;
}

/** SQLite's JSON functions round a REAL to 15 digits, whereas `quote` prints as many as it takes to read it back. */
export function buildJsonRealSql(columnName: string): string {
  return `iif(${columnName} IS NULL, 'null', json(quote(${columnName})))`;
}

/** Returns an expression for `buildJsonObjectSql` that omits its member if `columnName` is NULL. */
export function buildOptionalMemberSql(columnName: string, json = `json_quote(${columnName})`): string {
  return `iif(${columnName} IS NULL, NULL, ${json})`;
}
