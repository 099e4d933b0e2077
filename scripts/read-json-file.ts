import * as fs from 'node:fs';

import type * as v from '@badrap/valita';

import { parseRecord } from '@infrastructure/validation/parse-record';

export function readJsonFile<Output>(filePath: string, schema: v.Type<Output>): Output {
  return parseRecord(schema, JSON.parse(fs.readFileSync(filePath, 'utf8')), `file "${filePath}"`);
}
