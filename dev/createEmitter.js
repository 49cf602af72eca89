/** Returns `subscribe(listener)`, which returns the unsubscribe function, and `emitEvent(value)`. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (value) => listeners.forEach((listener) => listener(value)),
  };
}
