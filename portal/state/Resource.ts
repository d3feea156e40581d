import { describeError } from "../i18n/describeError";
import { Store } from "./Store";
import { showToast } from "./toast";

export interface LoadState<Value> {
  /** Null until the first successful load. */
  value: Value | null;
  /** The failure of the latest load, or null. */
  error: unknown;
}

interface Command<Value, Result> {
  sendRequest(): Promise<Result>;
  applyResult(value: Value, result: Result): Value;
  /** Returns the value to show until the device answers. */
  applyOptimistically?(value: Value): Value;
}

/** A value that the device owns, that polls refresh and that commands change. */
export class Resource<Value> {
  readonly store = new Store<LoadState<Value>>({ value: null, error: null });

  private confirmedValue: Value | null = null;
  private loadError: unknown = null;
  private readonly pendingCommands = new Set<Command<Value, unknown>>();
  private lastCommand: Promise<unknown> = Promise.resolve();
  /** Increases whenever the responses of earlier loads become stale. */
  private revision = 0;

  constructor(private readonly loadValue: () => Promise<Value>) {}

  /** Discards a response that a command overlapped, because it could predate that command. */
  async refresh(): Promise<void> {
    this.revision += 1;
    const requestRevision = this.revision;
    try {
      const value = await this.loadValue();
      if (requestRevision === this.revision && !this.hasPendingCommand()) {
        this.confirmedValue = value;
      }
      this.loadError = null;
    } catch (error) {
      if (requestRevision === this.revision) {
        this.loadError = error;
      }
    }
    this.publishState();
  }

  /** Sends commands one at a time, in order. A failure shows a toast and resolves to null. */
  runCommand<Result>(command: Command<Value, Result>): Promise<Result | null> {
    this.pendingCommands.add(command);
    this.publishState();
    const result = this.lastCommand.then(() => this.sendCommand(command));
    this.lastCommand = result;
    return result;
  }

  hasPendingCommand(): boolean {
    return this.pendingCommands.size > 0;
  }

  reset(): void {
    this.revision += 1;
    this.confirmedValue = null;
    this.loadError = null;
    this.publishState();
  }

  private async sendCommand<Result>(command: Command<Value, Result>): Promise<Result | null> {
    try {
      const result = await command.sendRequest();
      if (this.confirmedValue !== null) {
        this.confirmedValue = command.applyResult(this.confirmedValue, result);
      }
      return result;
    } catch (error) {
      showToast(describeError(error));
      return null;
    } finally {
      this.revision += 1;
      this.pendingCommands.delete(command);
      this.publishState();
    }
  }

  private publishState(): void {
    let value = this.confirmedValue;
    for (const { applyOptimistically } of this.pendingCommands) {
      if (value !== null && applyOptimistically) {
        value = applyOptimistically(value);
      }
    }
    this.store.setState({ value, error: this.loadError });
  }
}
