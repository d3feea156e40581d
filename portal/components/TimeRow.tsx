import type { VNode } from "preact";

import { PickerInput } from "./PickerInput";
import { type FieldRowProps, RowLabel } from "./Row";

export function TimeRow({ name, value, onChange, ...label }: FieldRowProps<string>): VNode {
  return (
    <label class="row">
      <RowLabel {...label} />
      <PickerInput
        type="time"
        class="picker"
        required
        label={label.title}
        name={name}
        value={value}
        onChange={onChange}
      />
    </label>
  );
}
