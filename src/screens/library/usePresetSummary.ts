import { useTranslation } from 'react-i18next';

import { FORMAT_TRAITS, isLossyFormat } from '@/domain/fileFormats';
import { parsePresetParams, type PresetParams, type PresetToolId } from '@/domain/presets';
import { useFormatters } from '@/hooks/useFormatters';

type OptionFormatters = { [Id in PresetToolId]: (params: PresetParams<Id>) => (string | false)[] };

/** Returns a function that gives a preset's tool and options in one line, or null when its `params` are invalid. */
export function usePresetSummary(): (toolId: PresetToolId, params: unknown) => string | null {
  const { t } = useTranslation(['library', 'common', 'tools']);
  const { formatNumber, formatPercent, formatDimensions } = useFormatters();

  const optionFormatters: OptionFormatters = {
    convert: ({ format, quality }) => [
      FORMAT_TRAITS[format].label,
      isLossyFormat(format) && t('presets.quality', { quality }),
    ],
    compress: ({ quality }) => [t('presets.quality', { quality })],
    'target-size': ({ targetKb }) => [t('common:units.kilobytes', { value: formatNumber(targetKb) })],
    resize: (params) => [
      params.unit === 'percent' ? formatPercent(params.percent / 100) : formatDimensions(params),
    ],
    'compress-video': ({ maxShortSide, limit, keepsAudio }) => [
      `${maxShortSide}p`,
      limit.kind === 'size'
        ? t('common:units.megabytes', { value: formatNumber(limit.megabytes, 1) })
        : t('presets.bitrate', { value: limit.kilobitsPerSecond }),
      !keepsAudio && t('presets.muted'),
    ],
  };

  function formatOptions<Id extends PresetToolId>(toolId: Id, params: unknown): (string | false)[] | null {
    const validParams = parsePresetParams(toolId, params);
    return validParams && optionFormatters[toolId](validParams);
  }

  return (toolId, params) => {
    const options = formatOptions(toolId, params);
    return options && [t(`tools:${toolId}.name`), ...options].filter(Boolean).join(' · ');
  };
}
