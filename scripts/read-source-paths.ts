import * as v from '@badrap/valita';

import { readJsonFile } from './read-json-file';

const FLAT_MAP_SCHEMA = v.object({ sources: v.array(v.string()) });
const INDEX_MAP_SCHEMA = v.object({ sections: v.array(v.object({ map: FLAT_MAP_SCHEMA })) });

/** Returns the path of each module that the source map at `sourceMapPath` lists. */
export function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap = readJsonFile(sourceMapPath, v.union(FLAT_MAP_SCHEMA, INDEX_MAP_SCHEMA));
  return 'sections' in sourceMap ? sourceMap.sections.flatMap(({ map }) => map.sources) : sourceMap.sources;
}
