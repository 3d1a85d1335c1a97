import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import { isControlEnabled, openTool, saveOutput } from '@test/support/renderApp';
import { createVideoBytes } from '@test/support/videoFixtures';
import { screen } from '@testing-library/react-native';

import { readVideoStructure } from '@/formats/video/readVideoStructure';

it('removes the audio track and copies the video track', async () => {
  const bytes = createVideoBytes();
  const device = await openTool('mute-video', [{ name: 'clip.mp4', bytes }]);
  const { videoBitrate } = readVideoStructure(createMemoryFileHandle(bytes));
  const output = await saveOutput(device);
  expect(readVideoStructure(createMemoryFileHandle(output.bytes))).toMatchObject({
    hasAudio: false,
    videoBitrate,
  });
});

it('says that a silent video has nothing to remove', async () => {
  await openTool('mute-video', [{ name: 'clip.mp4', bytes: createVideoBytes({ hasAudio: false }) }]);
  expect(screen.getByTestId('error-message')).toHaveTextContent(/no sound/);
  expect(isControlEnabled('save-to-files')).toBe(false);
});
