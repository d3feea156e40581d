/** An observable value. Components read it with `useStore`. */
export class Store<State> {
  private readonly listeners = new Set<(state: State) => void>();

  constructor(private state: State) {}

  getState(): State {
    return this.state;
  }

  setState(state: State): void {
    this.state = state;
    this.listeners.forEach((listener) => listener(state));
  }

  subscribe(listener: (state: State) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
