import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countTags } from '@/components/metadata/countTags';
import { HiddenLocationNotice } from '@/components/metadata/HiddenLocationNotice';
import { NothingFoundRow } from '@/components/metadata/NothingFoundRow';
import { TagGroupList } from '@/components/metadata/TagGroupList';
import { Card, CardRow } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Note, Notice } from '@/components/ui/Notice';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import type { ImageInput } from '@/domain/media';
import type { MetadataReport } from '@/domain/metadata';
import type { Output } from '@/domain/outputs';

import type { RemovalDetails } from './removeMetadata';

function KeptCard({ outputReport, outputFrameCount }: RemovalDetails): ReactElement {
  const { t } = useTranslation('metadata');
  const { orientation, colorProfileName } = outputReport;
  return (
    <Card title={t('kept.title')}>
      <CardRow
        testID="kept-picture"
        leading={<IconTile name="image" />}
        label={t('kept.picture')}
        caption={outputFrameCount > 1 ? t('kept.allFrames') : undefined}
      />
      {orientation !== 1 && (
        <CardRow
          testID="kept-orientation"
          leading={<IconTile name="refresh" />}
          label={t('kept.orientation')}
          caption={t('kept.orientationReason')}
        />
      )}
      {colorProfileName && (
        <CardRow
          testID="kept-color-profile"
          leading={<IconTile name="color-palette" />}
          label={t('colorProfile')}
          caption={t('kept.colorProfileReason', { name: colorProfileName })}
        />
      )}
    </Card>
  );
}

interface RemovalReportProps {
  input: ImageInput;
  inputReport: MetadataReport;
  /** Undefined until the input is processed. */
  output?: Output<RemovalDetails>;
}

/** What one photo contains and, once it is processed, what was removed, lost and kept. */
export function RemovalReport({ input, inputReport, output }: RemovalReportProps): ReactElement {
  const { t } = useTranslation(['metadata', 'common']);
  const details = output?.details;
  const losesFrames = details !== undefined && details.outputFrameCount < input.frameCount;
  const warnings = [
    inputReport.hasGainMap && t('remove.hdrLost'),
    inputReport.hasMotionVideo && t('remove.motionLost'),
    details?.isReencoded && output && t('remove.reencoded', { format: FORMAT_TRAITS[output.format].label }),
    losesFrames && !inputReport.hasMotionVideo && t('common:input.firstFrame', { names: input.name }),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && (
        <Notice tone="warning" testID="removal-warning" message={warnings.join('\n')} />
      )}
      <HiddenLocationNotice report={inputReport} />
      {countTags(inputReport) > 0 ? (
        <TagGroupList title={t(output ? 'remove.foundAndRemoved' : 'remove.found')} report={inputReport} />
      ) : (
        <Card>
          <NothingFoundRow isLocationRedacted={inputReport.isLocationRedacted} />
        </Card>
      )}
      {details && <KeptCard {...details} />}
      {output && <Note tone="private" message={t('remove.neutralName', { name: output.name })} />}
    </>
  );
}
