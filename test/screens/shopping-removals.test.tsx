import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { findItem } from '@domain/shopping/__tests__/list-builders';
import { readShoppingItems } from '@infrastructure/sqlite/shopping-repository';
import {
  listCheckboxLabels,
  performGesture,
  pressButtons,
  pressControl,
  runAndFlush,
} from '@test/support/screen-actions';
import { launchWithList, LIST_ROWS, spyOnKeyboardDismissal } from '@test/support/shopping-actions';
import type { TestDevice } from '@test/support/test-device';
import { startTouch, TAP_INTERVAL_MS } from '@test/support/touch-actions';

async function swipeItem(device: TestDevice, name: string, translationX: number, endState?: State) {
  const items = await readShoppingItems(await device.openSqlConnection());
  await performGesture(`swipe-${findItem(items, name).id}`, { translationX }, endState);
}

it.each([-150, 150])('deletes a row after a swipe of %d points, with Undo clear of the keyboard', async (distance) => {
  const { device } = await launchWithList();
  const dismissKeyboard = spyOnKeyboardDismissal();

  await swipeItem(device, 'eggs', distance);
  expect(listCheckboxLabels()).toEqual(['milk', '2 kg potatoes']);
  expect(dismissKeyboard).toHaveBeenCalled();

  await pressButtons('Undo');
  expect(listCheckboxLabels()).toEqual(LIST_ROWS);
});

it('keeps the next row after a second swipe from the same point', async () => {
  const { device } = await launchWithList();
  startTouch({ timestamp: 0 });
  await swipeItem(device, 'eggs', -150);

  startTouch({ timestamp: TAP_INTERVAL_MS });
  await swipeItem(device, 'potatoes', -150);

  expect(listCheckboxLabels()).toContain('2 kg potatoes');
});

it('keeps a row after a short drag and after a cancelled swipe', async () => {
  const { device } = await launchWithList();

  await swipeItem(device, 'eggs', -30);
  await swipeItem(device, 'eggs', -150, State.CANCELLED);

  expect(listCheckboxLabels()).toEqual(LIST_ROWS);
});

it('deletes a row through its accessibility action', async () => {
  await launchWithList();
  const row = screen.getByRole('checkbox', { name: 'milk' });
  expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);

  await runAndFlush(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));

  expect(listCheckboxLabels()).toEqual(['6 eggs', '2 kg potatoes']);
  expect(screen.getByText('Removed milk')).toBeOnTheScreen();
});

it('clears the checked rows, and Undo restores them as checked', async () => {
  await launchWithList();
  await pressControl('checkbox', 'milk');
  await pressControl('checkbox', '6 eggs');

  await pressButtons('Clear checked');
  expect(listCheckboxLabels()).toEqual(['2 kg potatoes']);

  await pressButtons('Undo');
  expect(listCheckboxLabels({ checked: true })).toEqual(['6 eggs', 'milk']);
});

it('keeps all rows when the confirmation that counts them is cancelled', async () => {
  await launchWithList();
  await pressButtons('List options', 'Clear all');
  expect(screen.getByText('3 items will be removed, checked or not.')).toBeOnTheScreen();

  await pressButtons('Cancel');

  expect(listCheckboxLabels()).toEqual(LIST_ROWS);
});

it('clears all rows after the confirmation', async () => {
  await launchWithList();

  await pressButtons('List options', 'Clear all', 'Clear all');

  expect(screen.getByText('Your list is empty.')).toBeOnTheScreen();
});
