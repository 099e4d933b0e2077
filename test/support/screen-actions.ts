import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createImageFile } from '@test/builders/image-builders';

import { flushPromises } from './test-core-services';
import type { TestDevice } from './test-device';

/** Runs `action`, and then the renders and the storage work that follow from it. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(flushPromises);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await runAndFlush(() => fireEvent.press(control));
}

/** Presses the buttons that have `names`, one after another. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function pressReturn(label: string): Promise<void> {
  return runAndFlush(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

export async function addShoppingText(text: string): Promise<void> {
  await typeText('Add an item', text);
  await pressReturn('Add an item');
}

export async function pickLibraryPhoto(device: TestDevice, buttonName = 'Add cover photos'): Promise<void> {
  device.photoPicker.pickedUris = [await createImageFile()];
  await pressButtons(buttonName, 'Choose from library');
  await screen.findByRole('button', { name: 'Save', disabled: false });
}

/** Sends a whole gesture, which starts with no translation and a scale of 1, and ends with the values of `event`. */
export function performGesture(
  testId: string,
  event: Record<string, number>,
  endState: State = State.END,
): Promise<void> {
  const origin = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, scale: 1 };
  const events = [
    { ...event, ...origin, state: State.BEGAN },
    { ...event, ...origin, state: State.ACTIVE },
    { ...origin, ...event, state: State.ACTIVE },
    { ...origin, ...event, state: endState },
  ];
  return runAndFlush(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function getLabel(element: { props: Record<string, string> }): string {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

export function listCardTitles(): string[] {
  return screen.queryAllByTestId('recipe-card').sort(compareListPositions).map(getLabel);
}

export function listCheckboxLabels(options?: { checked: boolean }): string[] {
  return screen.queryAllByRole('checkbox', options).sort(compareListPositions).map(getLabel);
}

type Element = ReturnType<typeof screen.getByRole>;

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element: Element | null): number {
  return element === null ? 0 : (element.props.index ?? getListIndex(element.parent));
}

function compareListPositions(first: Element, second: Element): number {
  return getListIndex(first) - getListIndex(second);
}

/** Returns the path of each photo on screen whose file exists. */
export function listShownPhotoPaths(): string[] {
  const paths = screen.queryAllByTestId('photo-image').map(({ props }) => fileURLToPath([props.source].flat()[0].uri));
  return paths.filter((filePath) => fs.existsSync(filePath));
}
