export function createListenerSet<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void): (() => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
