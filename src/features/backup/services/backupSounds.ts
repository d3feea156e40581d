import type { Runtime } from "../../../core/Runtime";
import { getToneId } from "../../../models/Tone";
import { findTrack, searchTracks } from "../../../services/library/musicLibrary";
import type { Backup } from "./backupFormat";

// A track's URI is a row number of one device's media index. On another device it names another
// track or none, so a backup also holds each sound's title.

export interface RestorePlan {
  /** Every sound in it exists on this device. */
  backup: Backup;
  /** The number of distinct sounds that were replaced by the default tone. */
  missingSoundCount: number;
}

type SoundUsers = Pick<Backup, "settings" | "alarms">;

const TITLE_SEARCH_PAGE = { offset: 0, limit: 100 };

function listTrackUris({ settings, alarms }: SoundUsers): string[] {
  const soundUris = [settings.defaultSoundUri, ...alarms.map(({ soundUri }) => soundUri)];
  return [...new Set(soundUris)].filter((uri): uri is string => getToneId(uri) === null);
}

/** Returns the title of each track in use, by URI. */
export async function listSoundTitles(
  runtime: Runtime,
  soundUsers: SoundUsers,
): Promise<Record<string, string>> {
  const tracks = await Promise.all(listTrackUris(soundUsers).map((uri) => findTrack(runtime, uri)));
  return Object.fromEntries(tracks.flatMap((track) => (track ? [[track.uri, track.title]] : [])));
}

async function findLocalUri(
  runtime: Runtime,
  uri: string,
  title: string | undefined,
): Promise<string | null> {
  const track = await findTrack(runtime, uri);
  if (track && (title === undefined || track.title === title)) {
    return uri;
  }
  if (title === undefined || !(await runtime.adapters.mediaPermission.isGranted())) {
    return null;
  }
  const { tracks } = await searchTracks(runtime, title, TITLE_SEARCH_PAGE);
  return tracks.find((candidate) => candidate.title === title)?.uri ?? null;
}

/** Maps each track of `backup` to the same track on this device, or to the default tone. */
export async function resolveSounds(runtime: Runtime, backup: Backup): Promise<RestorePlan> {
  const trackUris = listTrackUris(backup);
  if (trackUris.length > 0) {
    await runtime.adapters.mediaPermission.requestPermission();
  }
  const titles = new Map(Object.entries(backup.soundTitles));
  const localUris = new Map<string | null, string | null>();
  for (const uri of trackUris) {
    localUris.set(uri, await findLocalUri(runtime, uri, titles.get(uri)));
  }
  const getLocalUri = (uri: string | null): string | null =>
    getToneId(uri) ? uri : (localUris.get(uri) ?? null);

  return {
    backup: {
      ...backup,
      settings: {
        ...backup.settings,
        defaultSoundUri: getLocalUri(backup.settings.defaultSoundUri),
      },
      alarms: backup.alarms.map((alarm) => ({ ...alarm, soundUri: getLocalUri(alarm.soundUri) })),
    },
    missingSoundCount: trackUris.filter((uri) => getLocalUri(uri) === null).length,
  };
}
