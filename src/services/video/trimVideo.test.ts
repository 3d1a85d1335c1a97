import { createFakeVideoCodec } from '@test/device/fakeVideoCodec';
import { createServiceHarness } from '@test/support/serviceHarness';
import { createVideoBytes } from '@test/support/videoFixtures';

import type { VideoInput } from '@/domain/media';
import { planTrim } from '@/domain/video/planTrim';

import { trimVideo } from './trimVideo';

it.each([
  [0, 1],
  [0.4, 2],
])(
  'keeps half of a video smaller than the whole at an overshoot of %d, in %i passes',
  async (overshoot, passCount) => {
    const { device, importFiles, runStep } = await createServiceHarness();
    const bytes = createVideoBytes({ durationMs: 10_000, byteCount: 3_000_000 });
    const input = (await importFiles([{ name: 'clip.mp4', bytes }]))[0] as VideoInput;
    const videoCodec = createFakeVideoCodec(device.files, { sizeDeviations: [overshoot] });
    const transcode = jest.spyOn(videoCodec, 'transcode');
    const settings = planTrim(input, { startMs: 0, endMs: 5000 });

    const output = await runStep(async (context) => ({
      ...(await trimVideo(
        { ...context, files: device.files, videoCodec },
        input,
        settings,
        context.createFileUri,
      )),
      baseName: 'clip',
    }));

    expect(output.byteCount).toBeLessThan(bytes.length);
    expect(transcode).toHaveBeenCalledTimes(passCount);
  },
);
