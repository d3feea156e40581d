import type { VNode } from "preact";

import { RowLabel, type RowLabelProps } from "./Row";

interface LinkRowProps extends RowLabelProps {
  href: string;
  isCurrent: boolean;
}

export function LinkRow({ href, isCurrent, ...label }: LinkRowProps): VNode {
  return (
    <a class="row link-row pressable" href={href} aria-current={isCurrent}>
      <RowLabel {...label} />
    </a>
  );
}
