import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/ChipGroup';
import { Note } from '@/components/ui/Notice';
import { canStoreAlpha, FORMAT_TRAITS, type FileFormat } from '@/domain/fileFormats';
import { EDIT_FORMATS, type EditFormat } from '@/domain/outputFormats';
import { colors } from '@/theme/tokens';

interface FormatFieldProps<Format> {
  value: Format;
  onChange(format: NoInfer<Format>): void;
  /** Required unless `Format` is `EditFormat`. */
  formats?: readonly Format[];
  /** The result has transparent areas, so choosing JPG is explained. */
  hasAlpha: boolean;
}

/** Shows the output format of an edit, and lets the user change it. */
export function FormatField<Format extends FileFormat = EditFormat>({
  value,
  onChange,
  formats = EDIT_FORMATS as readonly FileFormat[] as Format[],
  hasAlpha,
}: FormatFieldProps<Format>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('fields.format')}
        className="flex-row flex-wrap items-center gap-x-2 pl-1"
      >
        <AppText color={colors.secondary} className="grow">
          {t('fields.format')}
        </AppText>
        {formats.map((format) => (
          <Chip
            key={format}
            label={FORMAT_TRAITS[format].label}
            testID={`format-${format}`}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </View>
      {hasAlpha && !canStoreAlpha(value) && (
        <Note tone="warning" message={t('fields.alphaToWhite', { format: FORMAT_TRAITS[value].label })} />
      )}
    </>
  );
}
