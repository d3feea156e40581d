/** Runs asynchronous tasks one at a time, in call order. A task must not await its own queue. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task, task);
    this.tail = result;
    return result;
  }
}
