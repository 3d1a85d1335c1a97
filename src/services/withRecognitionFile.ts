import type { Device } from '@/domain/device/Device';
import { joinUri } from '@/domain/uris';

import { encodeScene } from './drawing/rasterizeScene';
import type { Scene } from './drawing/scene';
import { getTemporaryDirectory } from './sandboxLayout';

const RECOGNITION_QUALITY = 95;

/** Runs `task` on `scene` as the upright, opaque JPEG that the recognizers take, and deletes the file afterwards. */
export async function withRecognitionFile<Result>(
  device: Device,
  scene: Scene,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = joinUri(
    getTemporaryDirectory(device.files, 'recognition'),
    `${device.system.createUuid()}.jpg`,
  );
  try {
    await device.files.writeBytes(uri, await encodeScene(device, scene, 'jpeg', RECOGNITION_QUALITY));
    return await task(uri);
  } finally {
    await device.files.deletePath(uri);
  }
}
