import type { MetadataReport } from '@/domain/metadata';

/** Counts the tags that stripping removes. */
export function countTags({ groups }: Pick<MetadataReport, 'groups'>): number {
  return Object.values(groups).flat().length;
}
