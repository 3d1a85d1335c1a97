import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/ChipGroup';
import { Note } from '@/components/ui/Notice';
import { canStoreAlpha, FORMAT_TRAITS } from '@/domain/fileFormats';
import { EDIT_FORMATS, type EditFormat } from '@/domain/outputFormats';
import { colors } from '@/theme/tokens';

interface FormatFieldProps {
  value: EditFormat;
  onChange(format: EditFormat): void;
  formats?: readonly EditFormat[];
  /** The result has transparent areas, so choosing JPG is explained. */
  hasAlpha: boolean;
}

/** Shows the output format of an edit, and lets the user change it. */
export function FormatField({
  value,
  onChange,
  formats = EDIT_FORMATS,
  hasAlpha,
}: FormatFieldProps): ReactElement {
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
