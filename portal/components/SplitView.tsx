import type { VNode } from "preact";

import { useIsTwoPane } from "../hooks/useIsTwoPane";

interface SplitViewProps {
  list: VNode;
  detail: VNode | null;
}

/** Shows both panes on a wide page. On a narrow page, `detail` replaces `list`. */
export function SplitView({ list, detail }: SplitViewProps): VNode {
  const isTwoPane = useIsTwoPane();
  return (
    <div class="split-view">
      {(isTwoPane || !detail) && <div class="split-list">{list}</div>}
      {detail}
    </div>
  );
}
