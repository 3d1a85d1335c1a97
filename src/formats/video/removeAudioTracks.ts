import type { FileHandle } from '@/domain/device/storage';
import type { ProgressListener } from '@/domain/device/video';
import { throwIfAborted } from '@/domain/errors';
import { yieldToEventLoop } from '@/domain/eventLoop';
import { sumByteCounts } from '@/domain/lists';

import { encodeBoxHeader, LARGE_BOX_HEADER_LENGTH, writeUint } from './isoBoxes';
import { sanitizeIndexBoxes } from './sanitizeIndexBoxes';
import { retainTracksInPlace } from './stripVideoMetadata';
import { getEndOffset, readVideoContainer, sortRanges, type VideoContainer } from './videoContainer';
import { isVideoTrack, readChunkOffsetTable, type ByteRange } from './videoTracks';

const COPY_BLOCK_LENGTH = 2_000_000;

interface CopyJob {
  source: FileHandle;
  destination: FileHandle;
  signal: AbortSignal;
  onProgress: ProgressListener;
}

/** Copies `ranges` back to back, and yields to the event loop after about each COPY_BLOCK_LENGTH bytes. */
async function copyRanges(job: CopyJob, ranges: ByteRange[], destinationOffset: number): Promise<void> {
  const totalByteCount = sumByteCounts(ranges);
  let copiedByteCount = 0;
  let nextYieldByteCount = 0;
  for (const range of ranges) {
    for (let offset = range.offset; offset < getEndOffset(range); offset += COPY_BLOCK_LENGTH) {
      if (copiedByteCount >= nextYieldByteCount) {
        job.onProgress(copiedByteCount / totalByteCount);
        await yieldToEventLoop();
        throwIfAborted(job.signal);
        nextYieldByteCount = copiedByteCount + COPY_BLOCK_LENGTH;
      }
      const length = Math.min(COPY_BLOCK_LENGTH, getEndOffset(range) - offset);
      job.destination.write(destinationOffset + copiedByteCount, job.source.read(offset, length));
      copiedByteCount += length;
    }
  }
}

/** Writes ftyp, an mdat box of the video chunks, and moov with their new offsets. */
async function writeVideoTracks(job: CopyJob, container: VideoContainer): Promise<void> {
  const videoTracks = container.tracks.filter(isVideoTrack);
  sanitizeIndexBoxes(container, videoTracks);
  const chunks = sortRanges(
    videoTracks.flatMap((track) => {
      const table = readChunkOffsetTable(track.box);
      return track.chunks.map((chunk, rowIndex) => ({ ...chunk, table, rowIndex }));
    }),
  );

  const fileType = container.fileBoxes.find(({ type }) => type === 'ftyp');
  if (fileType) job.destination.write(0, job.source.read(fileType.offset, fileType.byteCount));
  const dataBoxOffset = fileType?.byteCount ?? 0;
  const dataOffset = dataBoxOffset + LARGE_BOX_HEADER_LENGTH;
  let offset = dataOffset;
  for (const { table, rowIndex, byteCount } of chunks) {
    writeUint(table.rows, rowIndex * table.rowLength, table.rowLength, offset);
    offset += byteCount;
  }

  job.destination.write(
    dataBoxOffset,
    encodeBoxHeader('mdat', offset - dataBoxOffset, LARGE_BOX_HEADER_LENGTH),
  );
  await copyRanges(job, chunks, dataOffset);
  job.destination.write(offset, container.movie.bytes);
}

/**
 * Writes the video tracks of `source`, bit for bit and without metadata, to the empty file
 * `destination`, in the same container format. The sound is left out; in a fragmented file, whose
 * offsets are spread over the whole file, it is zeroed instead. The caller deletes `destination`
 * after a failure. Throws `cancelled`, `file-truncated` or `file-damaged`.
 */
export async function removeAudioTracks(
  source: FileHandle,
  destination: FileHandle,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<void> {
  const job = { source, destination, signal, onProgress };
  const container = readVideoContainer(source);
  if (container.fragments.length === 0) {
    await writeVideoTracks(job, container);
  } else {
    await copyRanges(job, [{ offset: 0, byteCount: source.getSize() }], 0);
    retainTracksInPlace(destination, isVideoTrack);
  }
  onProgress(1);
}
