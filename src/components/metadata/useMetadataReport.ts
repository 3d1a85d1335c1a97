import { useCallback } from 'react';

import type { ImageInput } from '@/domain/media';
import type { MetadataReport } from '@/domain/metadata';
import { readMetadata } from '@/formats/readMetadata';
import { useAsyncResult, type AsyncResult } from '@/hooks/useAsyncResult';
import { useDevice } from '@/providers/ServicesProvider';

/** Reads the metadata of the original bytes of `input`. `value` never belongs to a previous input. */
export function useMetadataReport({ uri }: ImageInput): AsyncResult<MetadataReport> {
  const { files } = useDevice();
  const result = useAsyncResult(
    useCallback(async () => readMetadata(await files.readBytes(uri)), [files, uri]),
  );
  return result.isLoading ? { ...result, value: null } : result;
}
