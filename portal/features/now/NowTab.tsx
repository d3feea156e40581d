import type { VNode } from "preact";

import { ClockCard } from "./ClockCard";
import { LevelsCard } from "./LevelsCard";
import { PlayerCard } from "./PlayerCard";

export function NowTab(): VNode {
  return (
    <div class="columns">
      <ClockCard />
      <div class="stack">
        <PlayerCard />
        <LevelsCard />
      </div>
    </div>
  );
}
