import type { VNode } from "preact";

import { type FieldRowProps, RowLabel } from "./Row";

interface SwitchProps {
  /** Required outside a <label> element. */
  label?: string;
  name: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Switch({ label, name, value, onChange }: SwitchProps): VNode {
  return (
    <input
      type="checkbox"
      role="switch"
      class="switch"
      aria-label={label}
      name={name}
      checked={value}
      onChange={(event) => onChange(event.currentTarget.checked)}
    />
  );
}

export function SwitchRow({ name, value, onChange, ...label }: FieldRowProps<boolean>): VNode {
  return (
    <label class="row pressable">
      <RowLabel {...label} />
      <Switch name={name} value={value} onChange={onChange} />
    </label>
  );
}
