import type { ComponentChildren, VNode } from "preact";

import { Icon } from "./Icon";

interface StateMessageProps {
  icon: string;
  title: string;
  description: string;
  /** The action that leads out of the state. */
  children?: ComponentChildren;
}

/** An empty or error state. */
export function StateMessage({ icon, title, description, children }: StateMessageProps): VNode {
  return (
    <div class="state-message" role="status">
      <Icon path={icon} />
      <h2>{title}</h2>
      <p class="supporting-text">{description}</p>
      {children}
    </div>
  );
}
