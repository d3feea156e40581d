import { mdiBrightness6, mdiVolumeHigh } from "@mdi/js";
import type { VNode } from "preact";

import { LevelRow } from "../../components/LevelRow";
import { useStatus } from "../../hooks/useStatus";
import { previewLevel, setLevel } from "../../state/statusCommands";

const LEVELS = [
  { name: "volume", icon: mdiVolumeHigh },
  { name: "brightness", icon: mdiBrightness6 },
] as const;

export function LevelsCard(): VNode {
  const status = useStatus();
  return (
    <div class="card">
      {LEVELS.map(({ name, icon }) => (
        <LevelRow
          key={name}
          name={name}
          icon={icon}
          value={status[name]}
          onChange={(value) => setLevel(name, value)}
          onDrag={(value) => previewLevel(name, value)}
        />
      ))}
    </div>
  );
}
