import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import { buildSmallMp4, createAudioTrack, createVideoTrack } from '@test/support/mp4Builder';
import { createVideoBytes } from '@test/support/videoFixtures';

import { findBox } from './isoBoxes';
import { readVideoStructure } from './readVideoStructure';
import { removeAudioTracks } from './removeAudioTracks';

async function muteBytes(bytes: Uint8Array): Promise<Uint8Array> {
  const destination = createMemoryFileHandle();
  await removeAudioTracks(
    createMemoryFileHandle(bytes),
    destination,
    () => undefined,
    new AbortController().signal,
  );
  return destination.bytes;
}

it('writes the video samples and no sound sample', async () => {
  const muted = await muteBytes(buildSmallMp4({ tracks: [createAudioTrack(2000), createVideoTrack(600)] }));
  expect(findBox(muted, 'mdat')?.payload).toEqual(new Uint8Array(600).fill(0xe1));
});

it.each([{}, { isMovieFirst: true }, { hasLargeOffsets: true }, { isRotated: true }])(
  'keeps the picture of the layout %j',
  async (layout) => {
    const bytes = buildSmallMp4(layout);
    expect(readVideoStructure(createMemoryFileHandle(await muteBytes(bytes)))).toEqual({
      ...readVideoStructure(createMemoryFileHandle(bytes)),
      hasAudio: false,
    });
  },
);

it('stops copying within one block of an abort', async () => {
  const controller = new AbortController();
  const source = createMemoryFileHandle(createVideoBytes({ byteCount: 9_000_000 }));
  const destination = createMemoryFileHandle();
  const abortOnceStarted = (fraction: number): void => void (fraction > 0 && controller.abort());

  await expect(
    removeAudioTracks(source, destination, abortOnceStarted, controller.signal),
  ).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(destination.getSize()).toBeLessThan(3_000_000);
});
