import type { VNode } from "preact";

import { Row, type RowLabelProps } from "./Row";
import { Slider, type SliderProps } from "./Slider";

type SliderRowProps = RowLabelProps & Omit<SliderProps, "label">;

export function SliderRow({ title, description, icon, ...slider }: SliderRowProps): VNode {
  return (
    <Row title={title} description={description} icon={icon}>
      <Slider label={title} {...slider} />
    </Row>
  );
}
