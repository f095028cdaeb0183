interface Emitter<TValue> {
  emit: (value: TValue) => void;
  /** Call `listener` with each value until the returned function is called. */
  subscribe: (listener: (value: TValue) => void) => () => void;
}

export function createEmitter<TValue>(): Emitter<TValue> {
  const listeners = new Set<(value: TValue) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
