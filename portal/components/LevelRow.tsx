import type { VNode } from "preact";

import { SETTING_RANGES } from "../../src/models/Settings";
import type { Level } from "../api/endpoints";
import { t } from "../i18n";
import { formatPercent } from "../i18n/formats";
import { SliderRow } from "./SliderRow";

interface LevelRowProps {
  name: Level;
  icon?: string;
  value: number;
  onChange(value: number): void;
  onDrag?(value: number): void;
}

export function convertToPercent(fraction: number): number {
  return Math.round(fraction * 100);
}

/** Edits the volume or the brightness, which the API has as fractions, in whole percent. */
export function LevelRow({ name, icon, value, onChange, onDrag }: LevelRowProps): VNode {
  const { min, max } = SETTING_RANGES[name];
  return (
    <SliderRow
      name={name}
      icon={icon}
      title={t(`common.${name}`)}
      value={convertToPercent(value)}
      range={{ min: convertToPercent(min), max: convertToPercent(max) }}
      formatValue={formatPercent}
      onChange={(percent) => onChange(percent / 100)}
      onDrag={(percent) => onDrag?.(percent / 100)}
    />
  );
}
