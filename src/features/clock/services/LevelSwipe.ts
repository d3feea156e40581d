import { isDimmedAtom } from "../../../atoms/displayAtoms";
import type { Runtime } from "../../../core/Runtime";
import { Timer } from "../../../core/time/Timer";
import { applySettings, getSettings, patchSettings } from "../../../services/settings";
import { wakeDisplay } from "./autoDim";
import type { Point, Size } from "./getPixelShift";
import { displayedLevelAtom, type LevelName, normalizeLevel } from "./levels";

const BUBBLE_TIMEOUT_MS = 1000;

/** The share of the screen's width, on each side, in which a swipe changes a level. */
const ZONE_FRACTION = 0.4;

/** A swipe over this share of the screen's height covers a level's whole range. */
const FULL_RANGE_FRACTION = 0.8;

function getZoneLevel(xFraction: number): LevelName | null {
  if (xFraction <= ZONE_FRACTION) {
    return "volume";
  }
  return xFraction >= 1 - ZONE_FRACTION ? "brightness" : null;
}

/** A vertical swipe changes the volume on the left of `screen` and the brightness on its right. */
export class LevelSwipe {
  /** Whether the latest touch moved far enough, in any direction, not to be a tap. */
  hasMoved = false;

  private readonly bubbleTimer: Timer;
  private touchStart: Point = { x: 0, y: 0 };
  private level: { name: LevelName; startValue: number } | null = null;

  constructor(
    private readonly runtime: Runtime,
    private readonly screen: Size,
  ) {
    this.bubbleTimer = new Timer(runtime.adapters.timeSource);
  }

  beginTouch({ x, y }: Point): void {
    this.touchStart = { x, y };
    this.hasMoved = false;
  }

  startSwipe({ x, y }: Point): void {
    const isVertical = Math.abs(y - this.touchStart.y) >= Math.abs(x - this.touchStart.x);
    // The first touch on a dimmed screen only wakes it.
    const changesLevel = isVertical && !this.runtime.store.get(isDimmedAtom);
    const name = changesLevel ? getZoneLevel(this.touchStart.x / this.screen.width) : null;
    this.hasMoved = true;
    this.level = name && { name, startValue: getSettings(this.runtime)[name] };
    this.bubbleTimer.cancel();
    this.runtime.store.set(displayedLevelAtom, name);
  }

  updateSwipe({ y }: Point): void {
    wakeDisplay(this.runtime);
    if (this.level) {
      const { name, startValue } = this.level;
      const change = (this.touchStart.y - y) / (this.screen.height * FULL_RANGE_FRACTION);
      applySettings(this.runtime, { [name]: normalizeLevel(name, startValue + change) });
    }
  }

  endSwipe(): void {
    if (this.level) {
      const { name } = this.level;
      patchSettings(this.runtime, { [name]: getSettings(this.runtime)[name] });
    }
    this.bubbleTimer.start(() => {
      this.hasMoved = false;
      this.runtime.store.set(displayedLevelAtom, null);
    }, BUBBLE_TIMEOUT_MS);
  }
}
