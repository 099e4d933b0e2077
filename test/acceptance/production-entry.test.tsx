import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import '../../index';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-documents/picker', () => jest.requireActual('@test/expo-mocks/documents-picker'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
// The library's own mock leaves the array zeroed, which makes all ids equal.
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-notifications', () => jest.requireActual('@test/expo-mocks/expo-notifications'));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => jest.requireActual('@test/expo-mocks/expo-sqlite'));

it('starts through the production entry and replaces the splash screen with the empty notebook', async () => {
  const [App] = jest.mocked(registerRootComponent).mock.lastCall!;

  await render(<App />);

  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
