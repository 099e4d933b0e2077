import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { screen } from '@testing-library/react-native';

import { buildArticlePage, buildMhtml } from '@test/builders/page-builders';
import { createTemporaryDirectory } from '@test/node/temporary-directory';
import { launchApp } from '@test/support/render-app';
import { pressButtons } from '@test/support/screen-actions';

it('closes the empty editor after it has imported a downloaded page', async () => {
  const { device } = await launchApp();
  const filePath = path.join(createTemporaryDirectory(), 'Leek soup.mhtml');
  fs.writeFileSync(filePath, buildMhtml(buildArticlePage()));
  device.documentPicker.pickedUri = pathToFileURL(filePath).href;

  await pressButtons('Add recipe', 'From the web', 'Open a saved page', 'Import 1 recipe', 'Back');

  expect(await screen.findByRole('button', { name: 'Add recipe' })).toBeOnTheScreen();
});
