import { assertIntact, listBoxes, readInt32, readUint, requireBox, type IsoBox } from './isoBoxes';
import type { Chunk } from './videoTracks';

const TFHD_BASE_OFFSET = 0x1;
const TFHD_DESCRIPTION_INDEX = 0x2;
const TFHD_DURATION = 0x8;
const TFHD_SIZE = 0x10;
export const TFHD_BASE_IS_MOOF = 0x20000;
export const TRUN_DATA_OFFSET = 0x1;
const TRUN_FIRST_FLAGS = 0x4;
const TRUN_DURATION = 0x100;
const TRUN_SIZE = 0x200;
const TRUN_ROW_FIELDS = [TRUN_DURATION, TRUN_SIZE, 0x400, 0x800];

interface SampleDefaults {
  duration: number;
  size: number;
}

interface Run extends Chunk {
  box: IsoBox;
  duration: number;
}

export interface TrackFragment {
  box: IsoBox;
  trackId: number;
  /** Its data offsets count from the end of the previous track fragment's data. */
  hasChainedBase: boolean;
  runs: Run[];
}

export function readFlags(box: IsoBox): number {
  return readUint(box.payload, 1, 3);
}

function readSampleDefaults(header: IsoBox, movieExtends: IsoBox): SampleDefaults {
  const trackId = readUint(header.payload, 4, 4);
  const trex = listBoxes(movieExtends.payload, 'trex').find((box) => readUint(box.payload, 4, 4) === trackId);
  assertIntact(trex, `Box trex of track ${trackId} is missing`);
  const flags = readFlags(header);
  const durationOffset = 8 + (flags & TFHD_BASE_OFFSET ? 8 : 0) + (flags & TFHD_DESCRIPTION_INDEX ? 4 : 0);
  const sizeOffset = durationOffset + (flags & TFHD_DURATION ? 4 : 0);
  return {
    duration:
      flags & TFHD_DURATION ? readUint(header.payload, durationOffset, 4) : readUint(trex.payload, 12, 4),
    size: flags & TFHD_SIZE ? readUint(header.payload, sizeOffset, 4) : readUint(trex.payload, 16, 4),
  };
}

function readRun(box: IsoBox, defaults: SampleDefaults, baseOffset: number, previousEndOffset: number): Run {
  const flags = readFlags(box);
  const sampleCount = readUint(box.payload, 4, 4);
  const rows = box.payload.subarray(
    8 + (flags & TRUN_DATA_OFFSET ? 4 : 0) + (flags & TRUN_FIRST_FLAGS ? 4 : 0),
  );
  const fields = TRUN_ROW_FIELDS.filter((field) => flags & field);
  const sumField = (field: number, defaultValue: number): number => {
    const columnIndex = fields.indexOf(field);
    if (columnIndex < 0) return defaultValue * sampleCount;
    let sum = 0;
    for (let index = 0; index < sampleCount; index++) {
      sum += readUint(rows, (index * fields.length + columnIndex) * 4, 4);
    }
    return sum;
  };
  return {
    box,
    offset: flags & TRUN_DATA_OFFSET ? baseOffset + readInt32(box.payload, 8) : previousEndOffset,
    byteCount: sumField(TRUN_SIZE, defaults.size),
    duration: sumField(TRUN_DURATION, defaults.duration),
    sampleCount,
  };
}

/** Reads the traf boxes of a moof box, whose `offset` is its offset in the file. */
export function readTrackFragments(moof: IsoBox, movieExtends: IsoBox): TrackFragment[] {
  let endOffset = moof.offset;
  return listBoxes(moof.payload, 'traf').map((box, index) => {
    const header = requireBox(box.payload, 'tfhd');
    const flags = readFlags(header);
    if (flags & TFHD_BASE_OFFSET) endOffset = readUint(header.payload, 8, 8);
    else if (flags & TFHD_BASE_IS_MOOF) endOffset = moof.offset;

    const baseOffset = endOffset;
    const defaults = readSampleDefaults(header, movieExtends);
    const runs = listBoxes(box.payload, 'trun').map((runBox) => {
      const run = readRun(runBox, defaults, baseOffset, endOffset);
      endOffset = run.offset + run.byteCount;
      return run;
    });
    const hasChainedBase = index > 0 && !(flags & (TFHD_BASE_OFFSET | TFHD_BASE_IS_MOOF));
    return { box, trackId: readUint(header.payload, 4, 4), hasChainedBase, runs };
  });
}
