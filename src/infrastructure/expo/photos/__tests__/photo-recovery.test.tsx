import { act, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { AppState, Text } from 'react-native';

import { resetFileSystem } from '@test/expo-mocks/file-system';
import { installImagePickerModule } from '@test/expo-mocks/image-picker-module';

import { createRecoveringPhotoPicker } from '../recovering-photo-picker';
import { withPickerReset } from '../with-picker-reset';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-image-picker');

/** Creates what a new process or a reload does. The files remain. */
function createRuntime() {
  const photoPicker = createRecoveringPhotoPicker();
  const Root = withPickerReset(() => <Text>Notebook</Text>, photoPicker);

  async function openCamera() {
    void photoPicker.takePhoto();
    await new Promise(setImmediate);
  }
  return { ...installImagePickerModule(), photoPicker, openCamera, mountRoot: () => render(<Root />) };
}

async function createRuntimeWithOpenCamera() {
  const runtime = createRuntime();
  await runtime.openCamera();
  return runtime;
}

beforeEach(() => {
  resetFileSystem();
  Object.assign(AppState, { currentState: 'active' });
  jest.mocked(reloadAppAsync).mockReset().mockResolvedValue();
});

describe('after the process ends behind the camera', () => {
  it('recovers the photo', async () => {
    const uri = (await createRuntimeWithOpenCamera()).capturePhoto();

    expect(await createRuntime().photoPicker.getPendingUris()).toEqual([uri]);
  });

  it('recovers nothing if the camera was cancelled', async () => {
    await createRuntimeWithOpenCamera();

    expect(await createRuntime().photoPicker.getPendingUris()).toEqual([]);
  });

  it('does not recover the file of an earlier launch', async () => {
    (await createRuntimeWithOpenCamera()).capturePhoto();
    const uri = (await createRuntimeWithOpenCamera()).capturePhoto();

    expect(await createRuntime().photoPicker.getPendingUris()).toEqual([uri]);
  });
});

it('keeps a photo that awaits conversion when a picker opens again', async () => {
  const runtime = createRuntime();
  const pendingUris = runtime.photoPicker.pickFromLibrary(1);
  runtime.pickImages([Uint8Array.of(1)]);
  const [uri] = await pendingUris;

  await runtime.openCamera();

  expect(new File(uri).exists).toBe(true);
});

describe('a new activity', () => {
  it('shows the app if the last pick has settled', async () => {
    const runtime = await createRuntimeWithOpenCamera();
    runtime.deliverPhoto();
    await new Promise(setImmediate);

    await runtime.mountRoot();

    expect(screen.getByText('Notebook')).toBeOnTheScreen();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it('reloads in place of showing the app if it replaces one that was destroyed behind the camera', async () => {
    await (await createRuntimeWithOpenCamera()).mountRoot();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Notebook')).toBeNull();
  });

  it('reloads only once it is resumed', async () => {
    Object.assign(AppState, { currentState: 'background' });
    await (await createRuntimeWithOpenCamera()).mountRoot();
    expect(reloadAppAsync).not.toHaveBeenCalled();

    Object.assign(AppState, { currentState: 'active' });
    await act(() => (AppState.addEventListener as jest.Mock).mock.lastCall[1]('active'));

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('shows the app if the reload fails', async () => {
    jest.mocked(reloadAppAsync).mockRejectedValue(new Error('The current activity is no longer available'));

    await (await createRuntimeWithOpenCamera()).mountRoot();

    expect(await screen.findByText('Notebook')).toBeOnTheScreen();
  });
});
