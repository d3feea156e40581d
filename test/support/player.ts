import { buildTrackRow } from "../../dev/standins/storedData";
import { currentTrackAtom, isPlayingAtom } from "../../src/atoms/playerAtoms";
import type { Runtime } from "../../src/core/Runtime";
import { playDirectory } from "../../src/features/player/services/playerCommands";
import {
  ALBUM_DIRECTORY,
  buildAlbum,
  startTestRuntime,
  type TestRuntimeOptions,
} from "./startTestRuntime";
import { advanceMinutes, flushPromises } from "./time";

const TRACK_DURATION_MIN = 3;

export async function playTrack(runtime: Runtime, trackNumber: number) {
  await playDirectory(runtime, {
    directory: ALBUM_DIRECTORY,
    trackUri: buildTrackRow(trackNumber).uri,
  });
  await flushPromises();
}

/** Starts the runtime with an album, by default of three tracks, and plays one of them. */
export async function startPlaying({
  trackNumber = 1,
  ...options
}: TestRuntimeOptions & { trackNumber?: number } = {}) {
  const context = await startTestRuntime({ tracks: buildAlbum(3), ...options });
  await playTrack(context.runtime, trackNumber);
  return context;
}

export function getPlayerState({ store }: Runtime) {
  return { title: store.get(currentTrackAtom)?.title, playing: store.get(isPlayingAtom) };
}

export function advanceOneTrack() {
  return advanceMinutes(TRACK_DURATION_MIN);
}

/** Lets `trackCount` tracks play and returns their titles. */
export async function collectPlayedTitles(runtime: Runtime, trackCount: number) {
  const titles = [];
  while (titles.length < trackCount) {
    titles.push(getPlayerState(runtime).title);
    await advanceOneTrack();
  }
  return titles;
}
