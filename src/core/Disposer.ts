/** Removes a listener, cancels a timer or stops a service. A second call has no effect. */
export type Disposer = () => void;

export function combineDisposers(disposers: Disposer[]): Disposer {
  return () => disposers.forEach((dispose) => dispose());
}
