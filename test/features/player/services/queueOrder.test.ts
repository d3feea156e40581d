import fc from "fast-check";

import {
  createShuffle,
  createShuffledQueue,
  MAX_SEED,
  moveForward,
} from "../../../../src/features/player/services/queueOrder";
import { getCurrentTrackIndex } from "../../../../src/models/PlayQueue";

const PASS_COUNT = 4;

function checkShuffledPasses(check) {
  const property = fc.property(
    fc.integer({ min: 2, max: 30 }),
    fc.integer({ min: 1, max: MAX_SEED }),
    (trackCount, seed) => {
      const trackIndexes = [];
      let queue = createShuffledQueue(Array(trackCount), seed % trackCount, seed);
      while (trackIndexes.length < trackCount * PASS_COUNT) {
        trackIndexes.push(getCurrentTrackIndex(queue));
        queue = moveForward(queue);
      }
      check(trackIndexes, trackCount);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
}

test("plays every track exactly once in each pass", () => {
  checkShuffledPasses((trackIndexes, trackCount) => {
    for (let start = 0; start < trackIndexes.length; start += trackCount) {
      expect(new Set(trackIndexes.slice(start, start + trackCount)).size).toBe(trackCount);
    }
  });
});

test("never plays a track twice in a row", () => {
  checkShuffledPasses((trackIndexes) => {
    expect(
      trackIndexes.filter((trackIndex, index) => trackIndex === trackIndexes[index - 1]),
    ).toEqual([]);
  });
});

test("derives the order that stored queues depend on", () => {
  expect([...createShuffle(6, { seed: 12345, firstTrackIndex: 2 }).order]).toEqual([
    2, 1, 4, 5, 0, 3,
  ]);
});
