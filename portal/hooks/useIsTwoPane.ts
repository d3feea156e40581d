import { Store } from "../state/Store";
import { useStore } from "./useStore";

/** The style sheets use the same breakpoint. */
const mediaQuery = matchMedia("(min-width: 48rem)");

const isTwoPaneStore = new Store(mediaQuery.matches);

mediaQuery.addEventListener("change", ({ matches }) => isTwoPaneStore.setState(matches));

export function useIsTwoPane(): boolean {
  return useStore(isTwoPaneStore);
}
