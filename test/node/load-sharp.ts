import type sharp from 'sharp';

/** Loads sharp with Node's own loader, once per process. Jest's loader would initialise the addon for each test file. */
export function loadSharp(): typeof sharp {
  return process.getBuiltinModule('node:module').createRequire(__filename)('sharp');
}
