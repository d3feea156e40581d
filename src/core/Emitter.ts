import type { Disposer } from "./Disposer";
import { logError } from "./logging";

export type Listener<Event> = (event: Event) => Promise<unknown> | void;

export class Emitter<Event = void> {
  private readonly listeners = new Set<Listener<Event>>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  subscribe(listener: Listener<Event>): Disposer {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /**
   * Calls every listener synchronously, in subscription order, and resolves when all have settled.
   * A listener that fails is logged and does not affect the others.
   */
  async emit(event: Event): Promise<void> {
    await Promise.all(
      [...this.listeners].map(async (listener) => {
        try {
          await listener(event);
        } catch (error) {
          logError("Event listener", error);
        }
      }),
    );
  }
}
