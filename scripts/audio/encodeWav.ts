const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Encodes a RIFF chunk. `chunkId` has four ASCII characters. */
export function encodeRiffChunk(chunkId: string, payload: Uint8Array): Buffer {
  const header = Buffer.alloc(8);
  header.write(chunkId, 0, "ascii");
  header.writeUInt32LE(payload.length, 4);
  const padding = Buffer.alloc(payload.length % 2);
  return Buffer.concat([header, payload, padding]);
}

function encodeFormat(sampleRateHz: number): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(PCM_FORMAT_TAG, 0);
  format.writeUInt16LE(CHANNEL_COUNT, 2);
  format.writeUInt32LE(sampleRateHz, 4);
  format.writeUInt32LE(sampleRateHz * CHANNEL_COUNT * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(CHANNEL_COUNT * BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);
  return format;
}

function encodeSamples(samples: Float32Array): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    const clampedSample = Math.max(-1, Math.min(1, sample));
    data.writeInt16LE(Math.round(clampedSample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
  });
  return data;
}

/**
 * Encodes `samples`, from -1 to 1, as a mono 16-bit PCM WAV file. `metadataChunks` are results of
 * `encodeRiffChunk`, such as tags.
 */
export function encodeWav(
  samples: Float32Array,
  sampleRateHz: number,
  metadataChunks: Uint8Array[] = [],
): Buffer {
  return encodeRiffChunk(
    "RIFF",
    Buffer.concat([
      Buffer.from("WAVE", "ascii"),
      encodeRiffChunk("fmt ", encodeFormat(sampleRateHz)),
      ...metadataChunks,
      encodeRiffChunk("data", encodeSamples(samples)),
    ]),
  );
}
