import { buildTrackRow } from "../../../../../dev/standins/storedData";
import { startSignedIn } from "../../../../support/FakePortalClient";
import { ALBUM_DIRECTORY, buildAlbum } from "../../../../support/startTestRuntime";

async function requestFromAlbum(requestLine) {
  const { client } = await startSignedIn({ tracks: buildAlbum(12) });
  return client.sendRequest(requestLine);
}

test("GET /directories lists paths, names and track counts", async () => {
  const { body } = await requestFromAlbum("GET /directories");

  expect(body).toEqual({
    directories: [{ path: ALBUM_DIRECTORY, name: "Album", trackCount: 12 }],
    totalCount: 1,
  });
});

test("GET /directories answers 409 without the media permission", async () => {
  const { device, client } = await startSignedIn();
  device.mediaPermission.granted = false;

  expect(await client.sendRequest("GET /directories")).toMatchObject({
    status: 409,
    body: { code: "mediaPermissionDenied" },
  });
});

describe("GET /tracks", () => {
  test("returns one page of a directory", async () => {
    const { body } = await requestFromAlbum(
      `GET /tracks?directory=${ALBUM_DIRECTORY}&offset=8&limit=2`,
    );

    expect(body).toMatchObject({
      tracks: [{ title: "Track 9" }, { title: "Track 10" }],
      totalCount: 12,
    });
  });

  test("searches by query", async () => {
    const { body } = await requestFromAlbum("GET /tracks?query=track+12");

    expect(body).toMatchObject({ tracks: [{ title: "Track 12" }], totalCount: 1 });
  });

  test("finds one track by uri", async () => {
    const { body } = await requestFromAlbum(`GET /tracks?uri=${buildTrackRow(3).uri}`);

    expect(body).toMatchObject({ tracks: [{ title: "Track 3" }] });
  });

  test.each([
    ["", "directory"],
    ["directory=/data", "directory"],
    ["query=a&limit=501", "limit"],
    ["query=a&offset=-1", "offset"],
    [`query=${"a".repeat(201)}`, "query"],
  ])("rejects the query string %#", async (queryString, field) => {
    expect(await requestFromAlbum(`GET /tracks?${queryString}`)).toMatchObject({
      status: 400,
      body: { field },
    });
  });
});
