export type Signal<Value> = {
  listen: (listener: (value: Value) => void) => () => void;
  send: (value: Value) => void;
};

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
