import type { VNode } from "preact";

import { Icon } from "./Icon";

interface IconButtonProps {
  label: string;
  icon: string;
  variant?: "plain" | "muted" | "accent" | "filled";
  disabled?: boolean;
  onClick(event: MouseEvent): void;
}

export function IconButton({
  label,
  icon,
  variant = "plain",
  ...attributes
}: IconButtonProps): VNode {
  return (
    <button
      type="button"
      class={`icon-button pressable ${variant}`}
      aria-label={label}
      title={label}
      {...attributes}
    >
      <Icon path={icon} />
    </button>
  );
}
