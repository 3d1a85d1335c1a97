import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenLocationNotice } from '@/components/metadata/HiddenLocationNotice';
import { countTags } from '@/components/metadata/countTags';
import { NothingFoundRow } from '@/components/metadata/NothingFoundRow';
import { TagGroupList } from '@/components/metadata/TagGroupList';
import { TagGroupRow } from '@/components/metadata/TagRows';
import type { MetadataReport, MetadataTag } from '@/domain/metadata';

interface PhotoTagsProps {
  report: MetadataReport;
  fileTags: MetadataTag[];
}

/** The metadata groups, followed by the properties of the file and of its pixels. */
export function PhotoTags({ report, fileTags }: PhotoTagsProps): ReactElement {
  const { t } = useTranslation('metadata');
  const { technicalTags } = report;
  return (
    <>
      <HiddenLocationNotice report={report} />
      <TagGroupList report={report}>
        {countTags(report) === 0 && <NothingFoundRow isLocationRedacted={report.isLocationRedacted} />}
        <TagGroupRow
          icon="document"
          title={t('info.file')}
          summary={t('detailCount', { count: fileTags.length })}
          tags={fileTags}
          testID="tag-group-file"
        />
        {technicalTags.length > 0 && (
          <TagGroupRow
            icon="options"
            title={t('info.technical')}
            summary={t('detailCount', { count: technicalTags.length })}
            tags={technicalTags}
            testID="tag-group-technical"
          />
        )}
      </TagGroupList>
    </>
  );
}
