import type { VNode } from "preact";

import { Icon } from "./Icon";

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
  ...attributes
}: ButtonProps): VNode {
  return (
    <button type={type} class={`button pressable ${variant}`} {...attributes}>
      {icon && <Icon path={icon} />}
      {label}
    </button>
  );
}
