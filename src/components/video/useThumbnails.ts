import { useEffect, useState } from 'react';

import { joinUri } from '@/domain/uris';
import { useServices } from '@/providers/ServicesProvider';
import { deleteTemporaryPath } from '@/services/runJob';
import { getTemporaryDirectory } from '@/services/sandboxLayout';

export interface ThumbnailSink {
  signal: AbortSignal;
  /** Has `writeFile` write the next thumbnail, and then shows it. */
  addThumbnail(writeFile: (uri: string) => Promise<void>): Promise<void>;
}

/**
 * Runs the memoized `writeThumbnails`, and returns the JPEG files that it has written so far. They
 * are deleted at unmount. A failure only ends the list early, since the job reports a bad input.
 */
export function useThumbnails(writeThumbnails: (sink: ThumbnailSink) => Promise<void>): string[] {
  const services = useServices();
  const [uris, setUris] = useState<string[]>([]);

  useEffect(() => {
    const { files, system } = services.device;
    const directory = getTemporaryDirectory(files, 'thumbnails', system.createUuid());
    const controller = new AbortController();
    const { signal } = controller;
    const writtenUris: string[] = [];

    async function addThumbnail(writeFile: (uri: string) => Promise<void>): Promise<void> {
      const uri = joinUri(directory, `${writtenUris.length}.jpg`);
      await writeFile(uri);
      writtenUris.push(uri);
      if (!signal.aborted) setUris([...writtenUris]);
    }

    const finished = writeThumbnails({ signal, addThumbnail }).catch(() => undefined);
    return () => {
      controller.abort();
      void finished.then(() => deleteTemporaryPath(services, directory));
    };
  }, [services, writeThumbnails]);

  return uris;
}
