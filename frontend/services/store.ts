export type Unsubscribe = () => void;

export interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

/** An observable value, in the shape that `useSyncExternalStore` reads. */
export interface Store<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createStore<Value>(initialValue: Value): Store<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    subscribe,
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
  };
}
