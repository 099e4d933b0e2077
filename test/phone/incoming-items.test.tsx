import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildHobnoteZip, buildRecipeRecord } from '@test/builders/archive-builders';
import { buildArticlePage, PAGE_URL } from '@test/builders/page-builders';
import { createFile } from '@test/expo-mocks/file-system';
import { storeShare } from '@test/expo-mocks/share-intent-module';
import { listCardTitles, pressButtons, runAndFlush } from '@test/support/screen-actions';

import { createPhone, launchPhone } from './launch-phone';

const FILE_URI = Platform.OS === 'ios' ? 'file:///mock/document/Inbox/Dal.zip' : 'content://mail/12';

/** Returns a phone on which another app has an archive of the recipe "Dal" at `FILE_URI`. */
async function createPhoneWithFile(kind: 'recipe' | 'full' = 'recipe') {
  const bytes = await buildHobnoteZip({ kind, recipes: [buildRecipeRecord({ title: 'Dal' })] });
  const phone = await createPhone();
  return { ...phone, file: createFile(FILE_URI, bytes), openFile: () => phone.linking.deliverUrl(FILE_URI) };
}

async function launchWithFile(kind?: 'recipe' | 'full') {
  const phone = await createPhoneWithFile(kind);
  await phone.launchApp();
  return phone;
}

describe('a file that is opened with the app', () => {
  it('shows its recipe while the app runs', async () => {
    const { openFile } = await launchWithFile();

    await runAndFlush(openFile);

    expect(await screen.findByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
  });

  it('shows its recipe if it launches the app', async () => {
    const { openFile, launchApp } = await createPhoneWithFile();
    openFile();

    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
  });

  it('imports nothing when its preview is cancelled', async () => {
    const { openFile } = await launchWithFile('full');
    await runAndFlush(openFile);

    await pressButtons('Cancel');

    expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
  });

  it('says what to do if reading it is denied', async () => {
    const { openFile } = await launchWithFile();
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('Permission denied'));

    await runAndFlush(openFile);

    expect(screen.getByText(/^The other app didn’t hand it over/)).toBeOnTheScreen();
  });

  it('can be cancelled and opened again if its copy never settles', async () => {
    const { openFile } = await launchWithFile();
    const bytes = new File(FILE_URI).bytesSync();
    jest.spyOn(File.prototype, 'copy').mockReturnValueOnce(new Promise(() => {}));
    await runAndFlush(openFile);
    await pressButtons('Cancel');

    createFile(FILE_URI, bytes);
    await runAndFlush(openFile);

    expect(screen.getByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('is not imported again by a new activity', async () => {
      const { openFile, launchApp } = await createPhoneWithFile();
      openFile();
      const { recreateActivity } = await launchApp();
      await screen.findByRole('heading', { name: 'Dal' });

      await recreateActivity();

      expect(listCardTitles()).toEqual(['Dal']);
    });
  }
});

if (Platform.OS === 'android') {
  describe("Android's share sheet", () => {
    function sharePayload({ sharing, linking }, payload) {
      sharing.storePayload(payload);
      return runAndFlush(() => linking.deliverUrl('app.hobnote://expo-sharing'));
    }

    it('imports a shared file', async () => {
      await sharePayload(await launchWithFile(), { shareType: 'file', value: FILE_URI });

      expect(await screen.findByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
    });

    it('reads shared text as a recipe', async () => {
      await sharePayload(await launchPhone(), { shareType: 'text', value: 'Toast\n2 slices bread' });

      expect(screen.getByText('2 slices bread')).toBeOnTheScreen();
    });

    it('answers a shared link with the steps for Chrome', async () => {
      await sharePayload(await launchPhone(), { shareType: 'text', value: `Leek soup ${PAGE_URL}` });

      expect(screen.getByText(/That was only the link/)).toBeOnTheScreen();
      expect(screen.getByText(/in Chrome/)).toBeOnTheScreen();
    });
  });
}

if (Platform.OS === 'ios') {
  describe('the share extension', () => {
    function shareContent({ linking }, type: string, content: object) {
      return runAndFlush(() => linking.deliverUrl(storeShare(type, content)));
    }

    it('imports a shared file', async () => {
      await shareContent(await launchWithFile(), 'file', { files: [{ path: FILE_URI, fileName: 'Dal.zip' }] });

      expect(await screen.findByRole('heading', { name: 'Dal' })).toBeOnTheScreen();
    });

    it("previews the recipe of Safari's page", async () => {
      const meta = JSON.stringify({ pageHtml: buildArticlePage() });

      await shareContent(await launchPhone(), 'weburl', { weburls: [{ url: PAGE_URL, meta }] });

      expect(await screen.findByRole('button', { name: 'Import 1 recipe' })).toBeOnTheScreen();
    });

    it('answers a shared link with the steps for Safari', async () => {
      await shareContent(await launchPhone(), 'text', { text: `Leek soup ${PAGE_URL}` });

      expect(screen.getByText(/That was only the link/)).toBeOnTheScreen();
      expect(screen.getByText(/in Safari/)).toBeOnTheScreen();
    });
  });
}
