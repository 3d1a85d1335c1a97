import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import { sumByteCounts } from '@/domain/lists';
import type { MediaInput } from '@/domain/media';
import type { JobItem, Output } from '@/domain/outputs';
import { useFormatters } from '@/hooks/useFormatters';
import { useNarrowWindow } from '@/hooks/useNarrowWindow';
import { colors, getTintColor } from '@/theme/tokens';

const STALE_OPACITY = 0.5;

function ChangeBadge({ before, after }: { before: number; after: number }): ReactElement | null {
  const { formatPercent } = useFormatters();
  // A file that still exists never reads as 100% smaller.
  const change = Math.max(-0.99, after / before - 1);
  if (Math.abs(change) < 0.005) return null;
  const color = change > 0 ? colors.warning : colors.success;
  return (
    <View
      testID="size-change"
      className="rounded-xl px-2.5 py-1.5"
      style={{ backgroundColor: getTintColor(color) }}
    >
      <AppText variant="strong" color={color} isTabular maxFontSizeMultiplier={1.2}>
        {`${change > 0 ? '+' : '−'}${formatPercent(Math.abs(change))}`}
      </AppText>
    </View>
  );
}

interface OutputSummaryProps {
  /** The result to describe. While there is none, the summary describes `inputs`. */
  items: JobItem[];
  inputs: MediaInput[];
  /** The result is the previous one, and a new one is due. */
  isStale: boolean;
  /** Appended to the second line, for example "quality 56". */
  detail?: string;
  hidesSizeChange?: boolean;
  /** Replaces the percent badge. */
  trailing?: ReactNode;
}

/** Input size, output size, percent change, format and pixel size. */
export function OutputSummary({
  items,
  inputs,
  isStale,
  detail,
  hidesSizeChange,
  trailing,
}: OutputSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize, formatDimensions, formatDuration } = useFormatters();
  const isNarrow = useNarrowWindow();
  const doneItems = items.filter((item) => !item.error);
  const failedCount = items.length - doneItems.length;
  const outputs = doneItems.flatMap((item) => item.outputs);
  const hasResult = outputs.length > 0;
  const before = sumByteCounts(hasResult ? doneItems.flatMap((item) => item.inputs) : inputs);
  const after = sumByteCounts(outputs);

  function describeFiles(files: (Output | MediaInput)[]): (string | null | undefined)[] {
    const formats = [...new Set(files.map((file) => FORMAT_TRAITS[file.format].label))].join(', ');
    const [file] = files;
    if (!file || files.length > 1) return [file && t('fileCount', { count: files.length }), formats];
    const size = 'size' in file ? file.size : file;
    const durationMs = 'durationMs' in file ? file.durationMs : null;
    return [formats, size && formatDimensions(size), durationMs ? formatDuration(durationMs) : null];
  }

  const description = hasResult
    ? [...describeFiles(outputs), detail, failedCount > 0 && t('job.failedCount', { count: failedCount })]
    : [inputs.length > 0 ? t('preview.original') : detail, ...describeFiles(inputs)];
  const showsChange = hasResult && before > 0 && !hidesSizeChange;
  const headlineByteCount = hasResult ? after : before;

  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <View
        testID={hasResult ? 'output-summary' : 'input-summary'}
        accessible
        aria-live="polite"
        className="flex-1"
        style={{ opacity: isStale ? STALE_OPACITY : 1 }}
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          {showsChange && (
            <>
              <AppText color={colors.muted} isTabular>
                {formatFileSize(before)}
              </AppText>
              <Icon name="arrow-forward" size={15} color={colors.muted} />
            </>
          )}
          <AppText
            variant={isNarrow ? 'stateTitle' : 'result'}
            color={hasResult ? colors.primary : colors.secondary}
            isTabular
          >
            {headlineByteCount > 0 ? formatFileSize(headlineByteCount) : '—'}
          </AppText>
        </View>
        <AppText variant="caption" color={colors.muted} isTabular>
          {description.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {trailing ?? (showsChange && !isStale && <ChangeBadge before={before} after={after} />)}
    </View>
  );
}
