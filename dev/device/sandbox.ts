import { AppError } from '@/domain/errors';

import { isScenarioActive } from '../scenarios';

/** Each file is a Cache API entry under this URI, which `public/sandboxWorker.js` serves. */
export const SANDBOX_URI = `${location.origin}/sandbox`;

const cachePromise = caches.open('sandbox');

export async function startSandboxWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/sandboxWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

export function throwIfDiskFull(target: string): void {
  if (isScenarioActive('disk-full')) throw new AppError('not-enough-space', `No space left for ${target}`);
}

/** Also finds what the pickers return: sample URLs and object URLs. */
export async function findFile(uri: string): Promise<Response | undefined> {
  return uri.startsWith(SANDBOX_URI) ? (await cachePromise).match(uri) : fetch(uri);
}

export async function getFile(uri: string): Promise<Response> {
  const response = await findFile(uri);
  if (!response?.ok) throw new Error(`No file at ${uri}`);
  return response;
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await getFile(uri)).blob();
}

/** Stores `blob` even while the disk is full. Its ETag header is unique to this write. */
export async function storeBlob(uri: string, blob: Blob): Promise<void> {
  const headers = { 'Content-Length': String(blob.size), ETag: crypto.randomUUID() };
  await (await cachePromise).put(uri, new Response(blob, { headers }));
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  throwIfDiskFull(uri);
  await storeBlob(uri, blob);
}

export async function deleteEntry(uri: string): Promise<void> {
  await (await cachePromise).delete(uri);
}

/** Returns the URIs of all entries below `directoryUri`, at any depth. */
export async function listEntryUris(directoryUri: string): Promise<string[]> {
  const requests = await (await cachePromise).keys();
  return requests.map(({ url }) => url).filter((url) => url.startsWith(`${directoryUri}/`));
}

export function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}
