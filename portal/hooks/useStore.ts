import { useLayoutEffect, useState } from "preact/hooks";

import type { Store } from "../state/Store";

export function useStore<State>(store: Store<State>): State {
  const [state, setState] = useState(store.getState());
  useLayoutEffect(() => store.subscribe(setState), [store]);
  return state;
}
