import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { colors } from '@/theme/tokens';

/** docs/privacy.md gives the mechanism and the test behind each. */
const PROMISES = [
  { id: 'offline', icon: 'cloud-offline-outline' },
  { id: 'account', icon: 'eye-off-outline' },
  { id: 'location', icon: 'location-outline' },
  { id: 'access', icon: 'images-outline' },
  { id: 'backup', icon: 'phone-portrait-outline' },
] as const;

const LIMITS = [
  { id: 'sync', icon: 'share-outline' },
  { id: 'cloud', icon: 'cloud-download-outline' },
] as const;

type Statement = (typeof PROMISES | typeof LIMITS)[number];

function StatementRow({
  statement: { id, icon },
  color,
}: {
  statement: Statement;
  color: string;
}): ReactElement {
  const { t } = useTranslation(['settings', 'tools']);
  return (
    <View accessible testID={`privacy-${id}`} className="flex-row gap-3 py-3.5">
      <IconTile name={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{t(`privacy.${id}.title`)}</AppText>
        <AppText variant="chip" color={colors.secondary}>
          {t(`privacy.${id}.message`, { tool: t('tools:convert.name') })}
        </AppText>
      </View>
    </View>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <StackHeader title={t('privacy.title')} />
      <ScrollView indicatorStyle="white" contentContainerClassName="gap-4 px-4 pb-6">
        <View className="items-center gap-1 pb-1 pt-2">
          <IconTile name="shield-checkmark" size={72} color={colors.success} />
          <AppText role="heading" variant="stateTitle" className="pt-2 text-center">
            {t('privacy.headline')}
          </AppText>
          <AppText variant="body" color={colors.secondary} className="text-center">
            {t('privacy.summary')}
          </AppText>
        </View>
        <Card title={t('privacy.promisesTitle')}>
          {PROMISES.map((statement) => (
            <StatementRow key={statement.id} statement={statement} color={colors.success} />
          ))}
        </Card>
        <Card title={t('privacy.limitsTitle')}>
          {LIMITS.map((statement) => (
            <StatementRow key={statement.id} statement={statement} color={colors.warning} />
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}
