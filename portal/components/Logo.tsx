import type { VNode } from "preact";

import logoUrl from "../logo.svg";

export function Logo({ size }: { size: number }): VNode {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}
