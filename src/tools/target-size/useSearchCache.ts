import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { deleteTemporaryPath } from '@/services/runJob';
import { getTemporaryDirectory } from '@/services/sandboxLayout';

import type { SearchCache } from './fitToTarget';

/** Returns a cache whose files are deleted when the editor unmounts. */
export function useSearchCache(): SearchCache {
  const services = useServices();
  const { files, system } = services.device;
  const [cache] = useState<SearchCache>(() => ({
    directory: getTemporaryDirectory(files, 'searches', system.createUuid()),
    measurements: new Map(),
  }));

  useEffect(
    () => () => void services.jobQueue.enqueue(() => deleteTemporaryPath(services, cache.directory)),
    [services, cache],
  );
  return cache;
}
