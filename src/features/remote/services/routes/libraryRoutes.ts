import * as v from "valibot";

import {
  createJsonResponse,
  HttpError,
  type HttpRequest,
  type HttpResponse,
} from "../../../../core/http/messages";
import type { Runtime } from "../../../../core/Runtime";
import {
  createIntegerSchema,
  createPatternSchema,
  type NumberRange,
} from "../../../../models/fieldSchemas";
import type { DirectoryListResponse } from "../../../../models/PortalApi";
import { MAX_QUERY_LENGTH, type TrackPage } from "../../../../models/Track";
import { ValidationError } from "../../../../models/validation";
import {
  findTrack,
  listDirectories,
  refreshDirectories,
  requireTracks,
  searchTracks,
} from "../../../../services/library/musicLibrary";
import type { PortalRoute } from "./PortalRoute";
import { readQuery } from "./requestInput";

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;
const MAX_OFFSET = 10_000_000;

function createQueryIntegerSchema(range: NumberRange): v.GenericSchema<string, number> {
  return v.pipe(
    createPatternSchema(/^\d+$/, `must be an integer from ${range.min} to ${range.max}`),
    v.transform(Number),
    createIntegerSchema(range),
  );
}

const pageSchema = v.strictObject({
  offset: v.optional(createQueryIntegerSchema({ min: 0, max: MAX_OFFSET }), "0"),
  limit: v.optional(
    createQueryIntegerSchema({ min: 1, max: MAX_PAGE_SIZE }),
    String(DEFAULT_PAGE_SIZE),
  ),
});

const trackQuerySchema = v.strictObject({
  ...pageSchema.entries,
  directory: v.optional(v.string()),
  query: v.optional(
    v.pipe(
      v.string(),
      v.maxLength(MAX_QUERY_LENGTH, `must have at most ${MAX_QUERY_LENGTH} characters`),
    ),
  ),
  uri: v.optional(v.string()),
});

export async function assertMediaPermission({ adapters }: Runtime): Promise<void> {
  if (!(await adapters.mediaPermission.isGranted())) {
    throw new HttpError(409, "The music permission is not granted on the device", {
      details: { code: "mediaPermissionDenied" },
    });
  }
}

/** The first page refreshes the library, as opening it on the device does. */
async function getDirectories(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const { offset, limit } = readQuery(request, pageSchema);
  await assertMediaPermission(runtime);
  const directories = await (offset === 0 ? refreshDirectories(runtime) : listDirectories(runtime));
  return createJsonResponse({
    directories: directories
      .slice(offset, offset + limit)
      .map(({ path, name, trackCount }) => ({ path, name, trackCount })),
    totalCount: directories.length,
  } satisfies DirectoryListResponse);
}

async function queryTracks(
  runtime: Runtime,
  { directory, query, uri, offset, limit }: v.InferOutput<typeof trackQuerySchema>,
): Promise<TrackPage> {
  if (directory !== undefined) {
    const tracks = await requireTracks(runtime, directory);
    return { tracks: tracks.slice(offset, offset + limit), totalCount: tracks.length };
  }
  if (uri !== undefined) {
    const track = await findTrack(runtime, uri);
    return track ? { tracks: [track], totalCount: 1 } : { tracks: [], totalCount: 0 };
  }
  return searchTracks(runtime, query ?? "", { offset, limit });
}

async function getTracks(runtime: Runtime, request: HttpRequest): Promise<HttpResponse> {
  const trackQuery = readQuery(request, trackQuerySchema);
  const selectors = [trackQuery.directory, trackQuery.query, trackQuery.uri];
  if (selectors.filter((selector) => selector !== undefined).length !== 1) {
    throw new ValidationError("directory", "or query or uri is required, and only one of them");
  }
  await assertMediaPermission(runtime);
  return createJsonResponse(await queryTracks(runtime, trackQuery));
}

export const LIBRARY_ROUTES: PortalRoute[] = [
  { method: "GET", path: "/directories", handle: getDirectories },
  { method: "GET", path: "/tracks", handle: getTracks },
];
