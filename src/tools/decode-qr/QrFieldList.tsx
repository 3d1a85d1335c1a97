import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { QrField } from '@/domain/qr/content';
import { useFeedback } from '@/hooks/useFeedback';
import { colors } from '@/theme/tokens';

/** The decoded fields as plain text, each with a copy button. */
export function QrFieldList({ fields }: { fields: QrField[] }): ReactElement {
  const { t } = useTranslation('create');
  const { copyText } = useFeedback();
  return (
    <Card>
      {fields.map(({ name, value }, index) => (
        <View key={index} className="-mr-2 flex-row items-start gap-2 py-2">
          <View className="flex-1 pt-1">
            <AppText variant="caption" color={colors.muted}>
              {t(`qr.fields.${name}`)}
            </AppText>
            <AppText selectable variant="body" testID={`field-${name}`}>
              {value}
            </AppText>
          </View>
          <IconButton
            icon="copy-outline"
            label={t('decode.copyField', { field: t(`qr.fields.${name}`) })}
            testID={`copy-${name}`}
            onPress={() => copyText(value)}
          />
        </View>
      ))}
    </Card>
  );
}
