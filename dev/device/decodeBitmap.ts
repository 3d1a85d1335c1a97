import { AppError } from '@/domain/errors';

import { getFile } from './sandbox';

const CACHED_BITMAP_COUNT = 3;

/** Keyed by the ETag of the sandbox file, least recently used first. */
const cachedBitmaps = new Map<string, Promise<ImageBitmap>>();

let heicWorker: Worker | undefined;

function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const worker = (heicWorker ??= new Worker(new URL('./heicWorker', window.location.href)));
  const { port1: replyPort, port2: workerPort } = new MessageChannel();
  return new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error('The HEIC worker failed to load'));
    replyPort.onmessage = ({ data }: MessageEvent<ImageBitmap | string>) => {
      replyPort.close();
      if (typeof data === 'string') reject(new AppError('file-damaged', data));
      else resolve(data);
    };
    worker.postMessage(blob, [workerPort]);
  });
}

/** HEIC is the only format that reaches the codec and that Chromium cannot decode. */
function decodeBlob(blob: Blob): Promise<ImageBitmap> {
  return createImageBitmap(blob).catch(() => decodeHeic(blob));
}

/** Returns the first frame, upright. The bitmap is shared, so callers must not close it. */
export async function decodeBitmap(uri: string): Promise<ImageBitmap> {
  const response = await getFile(uri);
  const cacheKey = response.headers.get('ETag') ?? uri;
  const bitmapPromise = cachedBitmaps.get(cacheKey) ?? response.blob().then(decodeBlob);
  cachedBitmaps.delete(cacheKey);
  cachedBitmaps.set(cacheKey, bitmapPromise);
  for (const staleKey of [...cachedBitmaps.keys()].slice(0, -CACHED_BITMAP_COUNT))
    cachedBitmaps.delete(staleKey);
  return bitmapPromise;
}
