/** Runs asynchronous operations one at a time, in call order. */
export class Mutex {
  private tail: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    // The caller of a failed operation receives its error, and the next operation still runs.
    const result = this.tail.then(operation, operation);
    this.tail = result;
    return result;
  }
}
