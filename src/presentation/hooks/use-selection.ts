import difference from 'lodash/difference';
import xor from 'lodash/xor';
import { useState } from 'react';

export interface Selection<Key> {
  /** In the order of `keys`. */
  readonly selectedKeys: ReadonlySet<Key>;
  readonly totalCount: number;
  readonly toggleKey: (key: Key) => void;
  /** Selects every key, or none if all are selected. */
  readonly toggleAll: () => void;
}

/** Holds the selected keys of a checklist. A key outside `initiallyDeselectedKeys` starts selected. */
export function useSelection<Key>(keys: readonly Key[], initiallyDeselectedKeys: readonly Key[] = []): Selection<Key> {
  const [deselectedKeys, setDeselectedKeys] = useState(initiallyDeselectedKeys);

  return {
    selectedKeys: new Set(difference(keys, deselectedKeys)),
    totalCount: keys.length,
    toggleKey: (key) => setDeselectedKeys((current) => xor(current, [key])),
    toggleAll: () => setDeselectedKeys((current) => (current.length === 0 ? keys : [])),
  };
}
