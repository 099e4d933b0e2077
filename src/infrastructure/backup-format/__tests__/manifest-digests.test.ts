import { readZip } from '@test/builders/archive-builders';
import { computeSha256 } from '@test/node/node-digest';
import { createSeededApp, shareBackup } from '@test/transfer/transfer-app';

import { matchesDigests } from '../manifest-digests';

it.each([
  ['the written manifest', true, (text) => text],
  ['a changed letter', false, (text) => text.replace('Leek soup', 'Leak soup')],
  ['a member after the last part', false, (text) => text.replace(/\}$/, ',"tags":[]}')],
  ['a list of digests without its last', false, (text) => text.replace(/,\{"byteCount"[^{]*\]\}$/, ']}')],
])('for %s returns %p', async (_description, expected, editText) => {
  const entries = await readZip(await shareBackup(await createSeededApp('Leek')));
  const text = editText(String(entries['manifest.json']));

  const isMatch = await matchesDigests(
    new TextEncoder().encode(text),
    JSON.parse(text).digests,
    computeSha256,
    async () => {},
  );

  expect(isMatch).toBe(expected);
});
