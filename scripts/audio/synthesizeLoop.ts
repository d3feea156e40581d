import type { Instrument, SinePartial } from "./instruments";

export interface Note {
  /** A MIDI note number; 69 is A4. */
  pitch: number;
  startSec: number;
  gain: number;
}

export interface Score {
  instrument: Instrument;
  durationSec: number;
  notes: Note[];
}

const A4_PITCH = 69;
const A4_FREQUENCY_HZ = 440;
/** After this many decay constants a partial is below the resolution of 16-bit samples. */
const DECAY_CONSTANT_COUNT = 11;
const PEAK_AMPLITUDE = 0.97;

function addPartial(
  samples: Float32Array,
  sampleRateHz: number,
  note: Note,
  partial: SinePartial,
  attackSec: number,
): void {
  const frequencyHz =
    A4_FREQUENCY_HZ * 2 ** ((note.pitch - A4_PITCH) / 12) * partial.frequencyRatio;
  if (frequencyHz >= sampleRateHz / 2) {
    return;
  }
  const startIndex = Math.round(note.startSec * sampleRateHz);
  const sampleCount = partial.decaySec * DECAY_CONSTANT_COUNT * sampleRateHz;
  for (let offset = 0; offset < sampleCount; offset += 1) {
    const timeSec = offset / sampleRateHz;
    const envelope = Math.min(1, timeSec / attackSec) * Math.exp(-timeSec / partial.decaySec);
    samples[(startIndex + offset) % samples.length] +=
      note.gain * partial.gain * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  }
}

function normalizePeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return peak === 0 ? samples : samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Renders `score`. A note that outlasts it wraps to the start, so the loop has no discontinuity. */
export function synthesizeLoop(score: Score, sampleRateHz: number): Float32Array {
  const samples = new Float32Array(Math.round(score.durationSec * sampleRateHz));
  for (const note of score.notes) {
    for (const partial of score.instrument.partials) {
      addPartial(samples, sampleRateHz, note, partial, score.instrument.attackSec);
    }
  }
  return normalizePeak(samples);
}

/** Spaces `pitches` by `stepSec`. A null pitch is a rest. */
export function createSequence(pitches: (number | null)[], stepSec: number, gain = 1): Note[] {
  return pitches.flatMap((pitch, index) =>
    pitch === null ? [] : [{ pitch, startSec: index * stepSec, gain }],
  );
}
