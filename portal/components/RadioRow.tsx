import type { VNode } from "preact";

import { RowLabel, type RowLabelProps } from "./Row";

interface RadioRowProps extends RowLabelProps {
  name: string;
  checked: boolean;
  onSelect(): void;
}

export function RadioRow({ name, checked, onSelect, ...label }: RadioRowProps): VNode {
  return (
    <label class="row pressable">
      <input type="radio" class="radio" name={name} checked={checked} onChange={onSelect} />
      <RowLabel {...label} />
    </label>
  );
}
