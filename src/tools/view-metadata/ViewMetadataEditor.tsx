import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMetadataReport } from '@/components/metadata/useMetadataReport';
import { ImagePreview } from '@/components/preview/ImagePreview';
import { ToolHeader } from '@/components/tool/ToolHeader';
import { ToolPanes } from '@/components/tool/ToolPanes';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Note, Notice } from '@/components/ui/Notice';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import { getImageSource } from '@/domain/media';
import { METADATA_GROUP_IDS, type MetadataReport, type MetadataTag } from '@/domain/metadata';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useImageInput } from '@/hooks/useToolInputs';
import { useToolNavigation } from '@/hooks/useToolNavigation';
import { colors } from '@/theme/tokens';

import { PhotoTags } from './PhotoTags';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

function formatSection(title: string, tags: MetadataTag[]): string[] {
  return tags.length > 0 ? [[title, ...tags.map(({ name, value }) => `${name}: ${value}`)].join('\n')] : [];
}

export function ViewMetadataEditor(): ReactElement {
  const { t } = useTranslation(['metadata', 'common', 'tools']);
  const { formatDimensions, formatError, formatFileSize, formatNumber } = useFormatters();
  const { copyText } = useFeedback();
  const { openToolWithInputs } = useToolNavigation();
  const input = useImageInput();
  const { value: report, error, isLoading } = useMetadataReport(input);

  const formatLabel = FORMAT_TRAITS[input.format].label;
  const megapixels = (input.width * input.height) / PIXELS_PER_MEGAPIXEL;
  const fileTags = [
    { name: t('info.name'), value: input.name },
    { name: t('common:fields.format'), value: formatLabel },
    { name: t('info.fileSize'), value: formatFileSize(input.byteCount) },
    { name: t('info.dimensions'), value: formatDimensions(input) },
    { name: t('colorProfile'), value: report?.colorProfileName ?? t('info.none') },
    ...(input.frameCount > 1 ? [{ name: t('info.frames'), value: formatNumber(input.frameCount) }] : []),
  ];
  const descriptionParts = [
    formatLabel,
    formatFileSize(input.byteCount),
    megapixels >= 0.1 && t('info.megapixels', { value: formatNumber(megapixels, 1) }),
    report?.colorProfileName,
    (input.isHdr || report?.hasGainMap) && 'HDR',
    report?.hasMotionVideo && t('info.motion'),
  ];

  function copyReport({ groups, technicalTags }: MetadataReport): void {
    const sections = [
      ...formatSection(t('info.file'), fileTags),
      ...METADATA_GROUP_IDS.flatMap((id) => formatSection(t(`groups.${id}`), groups[id])),
      ...formatSection(t('info.technical'), technicalTags),
    ];
    copyText(sections.join('\n\n'));
  }

  return (
    <>
      <ToolHeader continuedFiles={[input]} />
      <ToolPanes
        preview={<ImagePreview source={getImageSource(input)} />}
        isPreviewCompact
        summary={
          <View className="flex-row items-center gap-2">
            <View testID="photo-summary" accessible className="flex-1">
              <AppText variant="result" isTabular>
                {formatDimensions(input)}
              </AppText>
              <AppText variant="caption" color={colors.muted}>
                {descriptionParts.filter(Boolean).join(' · ')}
              </AppText>
            </View>
            <IconButton
              icon="copy-outline"
              label={t('info.copyAll')}
              testID="copy-all"
              disabled={!report}
              onPress={() => report && copyReport(report)}
            />
          </View>
        }
        footer={
          <Button
            icon="shield-checkmark-outline"
            label={t('tools:remove-exif.name')}
            testID="open-remove-exif"
            onPress={() => openToolWithInputs('remove-exif', [input])}
          />
        }
      >
        {isLoading && <Note message={t('reading')} />}
        {error && <Notice tone="error" testID="error-message" {...formatError(error)} />}
        {report && <PhotoTags report={report} fileTags={fileTags} />}
      </ToolPanes>
    </>
  );
}
