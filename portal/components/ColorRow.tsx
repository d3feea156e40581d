import { mdiEyedropperVariant } from "@mdi/js";
import type { VNode } from "preact";

import { hasReadableContrast, type Swatch } from "../../src/models/Color";
import { t } from "../i18n";
import { Icon } from "./Icon";
import { PickerInput } from "./PickerInput";
import { type FieldRowProps, Row } from "./Row";

const BLACK = "#000000";
const WHITE = "#FFFFFF";

interface ColorRowProps extends FieldRowProps<string> {
  swatches: readonly Swatch[];
  error?: string | null;
}

export function ColorRow({ name, value, swatches, onChange, ...row }: ColorRowProps): VNode {
  const selectedSwatch = swatches.find(({ color }) => color === value.toUpperCase());
  const customStyle = {
    "--swatch": value,
    color: hasReadableContrast(value, BLACK) ? BLACK : WHITE,
  };

  return (
    <Row {...row}>
      <div class="swatches" role="group" aria-label={row.title}>
        {swatches.map((swatch) => (
          <span
            key={swatch.name}
            class="swatch"
            data-selected={swatch === selectedSwatch}
            style={{ "--swatch": swatch.color }}
          >
            <input
              type="radio"
              class="overlay-input"
              aria-label={t(`colors.${swatch.name}`)}
              name={name}
              checked={swatch === selectedSwatch}
              onChange={() => onChange(swatch.color)}
            />
          </span>
        ))}
        <span
          class="swatch"
          data-selected={!selectedSwatch}
          style={selectedSwatch ? {} : customStyle}
        >
          <Icon path={mdiEyedropperVariant} />
          <PickerInput
            type="color"
            class="overlay-input"
            label={t("common.customColor")}
            name={name}
            value={value.toLowerCase()}
            onChange={(color) => onChange(color.toUpperCase())}
          />
        </span>
      </div>
    </Row>
  );
}
