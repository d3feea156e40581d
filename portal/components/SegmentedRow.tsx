import type { VNode } from "preact";

import { type FieldRowProps, Row } from "./Row";

interface SegmentedRowProps<Option> extends FieldRowProps<Option> {
  options: readonly Option[];
  disabled?: boolean;
  formatOption(option: Option): string;
}

export function SegmentedRow<Option>({
  name,
  value,
  options,
  disabled,
  formatOption,
  onChange,
  ...label
}: SegmentedRowProps<Option>): VNode {
  return (
    <Row {...label}>
      <div class="segments" role="radiogroup" aria-label={label.title}>
        {options.map((option) => (
          <label key={option} class="segment pressable">
            <input
              type="radio"
              class="overlay-input"
              name={name}
              checked={option === value}
              disabled={disabled}
              onChange={() => onChange(option)}
            />
            {formatOption(option)}
          </label>
        ))}
      </div>
    </Row>
  );
}
