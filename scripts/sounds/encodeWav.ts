const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const FORMAT_LINEAR_PCM = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE = 32767;

/** Encodes `samples`, each from -1 to 1, as a 16-bit mono WAV file. */
export function encodeWav(samples: Float64Array, sampleRateHz: number): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(FORMAT_CHUNK_BYTE_COUNT, 16);
  file.writeUInt16LE(FORMAT_LINEAR_PCM, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(
      Math.round(sample * MAX_SAMPLE),
      HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE,
    ),
  );
  return file;
}
