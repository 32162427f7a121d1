/** A typed event with any number of listeners. */
export function createEmitter<Payload>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit(payload: Payload): void {
      for (const listener of [...listeners]) listener(payload);
    },
    /** Returns a function that removes the listener. */
    subscribe(listener: (payload: Payload) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
