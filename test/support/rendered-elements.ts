import { screen } from '@testing-library/react-native';

/** Returns the host elements that `action` renders. An element that renders again receives a new props object. */
export async function listRenderedElements(action: () => Promise<void>) {
  const previousProps = new Set(screen.container.queryAll(() => true).map(({ props }) => props));
  await action();
  return screen.container.queryAll(({ props }) => !previousProps.has(props));
}
