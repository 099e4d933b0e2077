import type { SqlValue } from '../connection/sql-connection';

export interface SqlFragment {
  readonly sql: string;
  readonly parameters: readonly SqlValue[];
}

export function createFragment(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

/** Joins `conditions`, leaving out those that are `false`. An empty AND is true, and an empty OR is false. */
export function joinConditions(operator: 'AND' | 'OR', conditions: readonly (SqlFragment | false)[]): SqlFragment {
  const fragments = conditions.filter((condition) => condition !== false);
  if (fragments.length <= 1) return fragments[0] ?? createFragment(operator === 'AND' ? 'TRUE' : 'FALSE');
  return {
    sql: `(${fragments.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: ([] as SqlValue[]).concat(...fragments.map(({ parameters }) => parameters)),
  };
}
