import { useWindowDimensions } from "react-native";

import { TWO_PANE_MIN_WIDTH } from "../app/spacing";

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}
