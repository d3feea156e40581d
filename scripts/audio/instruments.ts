/** A decaying sine wave at a multiple of the note's frequency. */
export interface SinePartial {
  frequencyRatio: number;
  gain: number;
  /** The time in which the amplitude falls to 1/e. */
  decaySec: number;
}

export interface Instrument {
  attackSec: number;
  partials: SinePartial[];
}

export const MARIMBA: Instrument = {
  attackSec: 0.006,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySec: 0.5 },
    { frequencyRatio: 2, gain: 0.22, decaySec: 0.3 },
    { frequencyRatio: 4, gain: 0.18, decaySec: 0.08 },
  ],
};

export const MUSIC_BOX: Instrument = {
  attackSec: 0.002,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySec: 0.65 },
    { frequencyRatio: 2.003, gain: 0.16, decaySec: 0.35 },
    { frequencyRatio: 3, gain: 0.07, decaySec: 0.2 },
    { frequencyRatio: 6.27, gain: 0.1, decaySec: 0.04 },
  ],
};

export const BELL: Instrument = {
  attackSec: 0.003,
  partials: [
    { frequencyRatio: 0.5, gain: 0.25, decaySec: 1.4 },
    { frequencyRatio: 1, gain: 1, decaySec: 1.1 },
    { frequencyRatio: 1.004, gain: 0.25, decaySec: 1.1 },
    { frequencyRatio: 1.5, gain: 0.2, decaySec: 0.6 },
    { frequencyRatio: 2, gain: 0.5, decaySec: 0.7 },
    { frequencyRatio: 2.52, gain: 0.16, decaySec: 0.35 },
    { frequencyRatio: 3.01, gain: 0.16, decaySec: 0.25 },
    { frequencyRatio: 4.17, gain: 0.08, decaySec: 0.12 },
  ],
};
