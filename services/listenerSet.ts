export interface ListenerSet<Value = void> {
  /** Returns the unsubscribe function. */
  subscribe: (listener: (value: Value) => void) => () => void;
  notify: (value: Value) => void;
  isEmpty: () => boolean;
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: value => listeners.forEach(listener => listener(value)),
    isEmpty: () => listeners.size === 0,
  };
}
