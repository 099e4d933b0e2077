import { Keyboard } from 'react-native';

import { launchApp } from './render-app';
import { addShoppingText, openTab } from './screen-actions';

export const LIST_ROWS = ['milk', '6 eggs', '2 kg potatoes'];

export async function launchWithList() {
  const app = await launchApp();
  await openTab('Shopping');
  await addShoppingText(LIST_ROWS.join('\n'));
  return app;
}

export const spyOnKeyboardDismissal = () => jest.spyOn(Keyboard, 'dismiss').mockClear();
