import type { VNode } from "preact";

import { Icon } from "./Icon";
import { ignoreRepeatedClicks } from "./ignoreRepeatedClicks";

interface ButtonProps {
  label: string;
  icon?: string;
  variant?: "text" | "filled" | "tonal" | "outlined";
  type?: "button" | "submit";
  disabled?: boolean;
  onClick?(): void;
}

export function Button({
  label,
  icon,
  variant = "text",
  type = "button",
  onClick,
  ...attributes
}: ButtonProps): VNode {
  return (
    <button
      type={type}
      class={`button pressable ${variant}`}
      onClick={ignoreRepeatedClicks(onClick)}
      {...attributes}
    >
      {icon && <Icon path={icon} />}
      {label}
    </button>
  );
}
