import {
  assertIntact,
  findBox,
  getTimeFieldLength,
  readBoxes,
  readFourCc,
  readUint,
  requireBox,
  type IsoBox,
} from './isoBoxes';

export interface ByteRange {
  offset: number;
  byteCount: number;
}

/** Consecutive samples of one track, at a file offset. */
export interface Chunk extends ByteRange {
  sampleCount: number;
}

export interface Track {
  box: IsoBox;
  id: number;
  /** `vide`, `soun`, `meta` and so on. */
  handlerType: string;
  sampleEntries: IsoBox[];
  timescale: number;
  /** The sum of the sample durations, in `timescale` units. */
  sampleDuration: number;
  /** In the order of the chunk offset table, followed by the runs of any fragments. */
  chunks: Chunk[];
}

interface Table {
  rowCount: number;
  /** The rows, without the version, flags and count. */
  rows: Uint8Array;
}

function readTable(box: IsoBox, rowLength: number): Table {
  const rowCount = readUint(box.payload, 4, 4);
  const rows = box.payload.subarray(8);
  assertIntact(rowCount * rowLength <= rows.length, `Box ${box.type} is too short for ${rowCount} rows`);
  return { rowCount, rows };
}

function getSampleTable(trackBox: IsoBox): Uint8Array {
  return requireBox(trackBox.payload, 'mdia', 'minf', 'stbl').payload;
}

export function readChunkOffsetTable(trackBox: IsoBox): Table & { rowLength: number } {
  const sampleTable = getSampleTable(trackBox);
  const box = findBox(sampleTable, 'co64') ?? requireBox(sampleTable, 'stco');
  const rowLength = box.type === 'co64' ? 8 : 4;
  return { ...readTable(box, rowLength), rowLength };
}

/** Returns a function that sums the sizes of `sampleCount` samples from `firstIndex`. */
function createSampleSizeReader(
  sampleTable: Uint8Array,
): (firstIndex: number, sampleCount: number) => number {
  const { type, payload } = findBox(sampleTable, 'stz2') ?? requireBox(sampleTable, 'stsz');
  const constantSize = type === 'stsz' ? readUint(payload, 4, 4) : 0;
  if (constantSize > 0) return (_firstIndex, sampleCount) => constantSize * sampleCount;

  const bitCount = type === 'stsz' ? 32 : readUint(payload, 7, 1);
  assertIntact([4, 8, 16, 32].includes(bitCount), `Invalid sample size field of ${bitCount} bits`);
  const readSampleSize = (index: number): number =>
    bitCount === 4
      ? (readUint(payload, 12 + (index >> 1), 1) >> (index % 2 === 0 ? 4 : 0)) & 0xf
      : readUint(payload, 12 + (index * bitCount) / 8, bitCount / 8);
  return (firstIndex, sampleCount) => {
    let byteCount = 0;
    for (let index = firstIndex; index < firstIndex + sampleCount; index++)
      byteCount += readSampleSize(index);
    return byteCount;
  };
}

function readChunks(trackBox: IsoBox): Chunk[] {
  const sampleTable = getSampleTable(trackBox);
  const offsets = readChunkOffsetTable(trackBox);
  const runs = readTable(requireBox(sampleTable, 'stsc'), 12);
  const sumSampleSizes = createSampleSizeReader(sampleTable);
  const sizeBox = findBox(sampleTable, 'stz2') ?? requireBox(sampleTable, 'stsz');
  const totalSampleCount = readUint(sizeBox.payload, 8, 4);

  const chunks: Chunk[] = [];
  let runIndex = 0;
  let sampleIndex = 0;
  for (let chunkIndex = 0; chunkIndex < offsets.rowCount; chunkIndex++) {
    // Each stsc row names the 1-based number of the first chunk that it describes.
    while (runIndex + 1 < runs.rowCount && readUint(runs.rows, (runIndex + 1) * 12, 4) <= chunkIndex + 1) {
      runIndex++;
    }
    const sampleCount = Math.min(readUint(runs.rows, runIndex * 12 + 4, 4), totalSampleCount - sampleIndex);
    chunks.push({
      offset: readUint(offsets.rows, chunkIndex * offsets.rowLength, offsets.rowLength),
      byteCount: sumSampleSizes(sampleIndex, sampleCount),
      sampleCount,
    });
    sampleIndex += sampleCount;
  }
  return chunks;
}

function sumSampleDurations(sampleTable: Uint8Array): number {
  const { rowCount, rows } = readTable(requireBox(sampleTable, 'stts'), 8);
  let duration = 0;
  for (let index = 0; index < rowCount; index++) {
    duration += readUint(rows, index * 8, 4) * readUint(rows, index * 8 + 4, 4);
  }
  return duration;
}

/** Reads the field after the two timestamps: the timescale of mvhd and mdhd, or the track ID of tkhd. */
function readFieldAfterTimestamps(header: IsoBox): number {
  return readUint(header.payload, 4 + 2 * getTimeFieldLength(header), 4);
}

export function readTimescale(header: IsoBox): number {
  const timescale = readFieldAfterTimestamps(header);
  assertIntact(timescale > 0, `Box ${header.type} has timescale 0`);
  return timescale;
}

export function readTrack(box: IsoBox): Track {
  const sampleTable = getSampleTable(box);
  return {
    box,
    id: readFieldAfterTimestamps(requireBox(box.payload, 'tkhd')),
    handlerType: readFourCc(requireBox(box.payload, 'mdia', 'hdlr').payload, 8),
    sampleEntries: readBoxes(requireBox(sampleTable, 'stsd').payload.subarray(8)),
    timescale: readTimescale(requireBox(box.payload, 'mdia', 'mdhd')),
    sampleDuration: sumSampleDurations(sampleTable),
    chunks: readChunks(box),
  };
}

export function isVideoTrack(track: Track): boolean {
  return track.handlerType === 'vide';
}

export function isAudioTrack(track: Track): boolean {
  return track.handlerType === 'soun';
}

/** False for timed metadata, timecode, text and depth tracks. */
export function isMediaTrack(track: Track): boolean {
  return isVideoTrack(track) || isAudioTrack(track);
}
