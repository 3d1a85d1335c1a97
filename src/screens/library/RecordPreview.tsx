import { strFromU8 } from 'fflate';
import { lazy, Suspense, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, useWindowDimensions, View, type TextStyle } from 'react-native';

import { ImagePreview } from '@/components/preview/ImagePreview';
import { PreviewPlaceholder } from '@/components/preview/PreviewPlaceholder';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/Icon';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { isImageFormat, isVideoFormat } from '@/domain/fileFormats';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useAccent } from '@/hooks/useSetting';
import { useDevice } from '@/providers/ServicesProvider';
import { withFile } from '@/services/withFile';
import type { OutputRecord } from '@/stores/outputRepository';

import { findRecordFormat, getRecordFile } from './recordFiles';

const TEXT_PREVIEW_BYTE_COUNT = 40_000;
const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
/** Multiples of the font size. */
const CHARACTER_CELL = { width: 0.61, height: 1.2 };
const MAX_FONT_SIZE = 14;
/** The screen's gutters and the preview's padding. */
const TEXT_INSET_DP = 56;

/** Fits the longest line into `width`, so that ASCII art shows whole. */
function getFittedTextStyle(text: string, width: number): TextStyle {
  const columnCount = text.split('\n').reduce((count, line) => Math.max(count, line.length), 1);
  const fontSize = Math.min(MAX_FONT_SIZE, width / columnCount / CHARACTER_CELL.width);
  return { fontFamily: MONOSPACE_FAMILY, fontSize, lineHeight: fontSize * CHARACTER_CELL.height };
}

/** Lazy, so that launching the app does not evaluate the video player. */
const VideoPreview = lazy(async () => ({
  default: (await import('@/components/video/VideoPreview')).VideoPreview,
}));

function TextPreview({ uri }: { uri: string }): ReactElement {
  const { files } = useDevice();
  const { width } = useWindowDimensions();
  const { value: text, error } = useAsyncResult(
    useCallback(
      () => withFile(files, uri, 'read', (handle) => strFromU8(handle.read(0, TEXT_PREVIEW_BYTE_COUNT))),
      [files, uri],
    ),
  );
  if (text === null) return <PreviewPlaceholder hasFailed={error !== null} />;
  return (
    <ScrollView testID="text-preview" indicatorStyle="white" contentContainerClassName="grow justify-center">
      <ScrollView horizontal indicatorStyle="white" className="grow-0" contentContainerClassName="p-3">
        <AppText style={getFittedTextStyle(text, width - TEXT_INSET_DP)}>{text}</AppText>
      </ScrollView>
    </ScrollView>
  );
}

function FittedImage({ uri, testID }: { uri: string; testID: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID={testID} accessible role="img" aria-label={t('preview.label')} className="flex-1">
      <Thumbnail source={{ uri }} contentFit="contain" style={{ flex: 1 }} />
    </View>
  );
}

function DocumentIcon(): ReactElement {
  return (
    <View testID="document-preview" className="flex-1 items-center justify-center">
      <IconTile name="document-text-outline" size={88} color={useAccent()} />
    </View>
  );
}

/** Shows the record's file. A PDF, or an image that the platform cannot decode (TIFF on Android), shows its thumbnail. */
export function RecordPreview({
  record,
  thumbnailUri,
}: {
  record: OutputRecord;
  thumbnailUri: string | null;
}): ReactElement {
  const { uri } = getRecordFile(useDevice().files, record);
  const { widthPx: width, heightPx: height } = record;
  const format = findRecordFormat(record);
  const fallback = thumbnailUri ? (
    <FittedImage uri={thumbnailUri} testID="thumbnail-preview" />
  ) : (
    <DocumentIcon />
  );

  if (format === 'txt') return <TextPreview uri={uri} />;
  if (format === 'gif') return <FittedImage uri={uri} testID="gif-preview" />;
  if (format && isVideoFormat(format)) {
    return (
      <Suspense fallback={<PreviewPlaceholder />}>
        <VideoPreview uri={uri} posterUri={thumbnailUri ?? ''} />
      </Suspense>
    );
  }
  if (format && isImageFormat(format) && width && height)
    return <ImagePreview source={{ uri, width, height }} fallback={fallback} />;
  return fallback;
}
