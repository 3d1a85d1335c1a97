import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardRow } from '@/components/ui/Card';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { NotFoundScreen } from '@/screens/root/NotFoundScreen';
import { colors } from '@/theme/tokens';

import { loadLicenses, type LicenseEntry } from './loadLicenses';

function useLicenses(): LicenseEntry[] | null {
  const { value, error } = useAsyncResult(loadLicenses);
  if (error) throw error;
  return value;
}

function LicenseRow({
  entry: { name, license },
  isFirst,
  isLast,
}: {
  entry: LicenseEntry;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  return (
    <View
      className={`mx-4 bg-surface px-4 ${isFirst ? 'rounded-t-2xl' : ''} ${isLast ? 'rounded-b-2xl' : ''}`}
    >
      {!isFirst && <View className="h-px bg-divider" />}
      <CardRow
        label={name}
        caption={license}
        testID="license-row"
        onPress={() => router.navigate({ pathname: '/licenses/text', params: { name } })}
      />
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const entries = useLicenses();
  return (
    <Screen>
      <StackHeader title={t('licenses.title')} />
      {entries ? (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.name}
          renderItem={({ item, index }) => (
            <LicenseRow entry={item} isFirst={index === 0} isLast={index === entries.length - 1} />
          )}
          ListHeaderComponent={
            <AppText variant="body" color={colors.secondary} className="px-5 pb-4 pt-2">
              {t('licenses.introduction')}
            </AppText>
          }
          indicatorStyle="white"
          contentContainerStyle={{ paddingBottom: 16 }}
        />
      ) : (
        <ActivityIndicator color={colors.muted} style={{ flex: 1 }} />
      )}
    </Screen>
  );
}

export function LicenseTextScreen({ name }: { name: string }): ReactElement {
  const entries = useLicenses();
  const entry = entries?.find((candidate) => candidate.name === name);
  if (entries && !entry) return <NotFoundScreen />;
  return (
    <Screen>
      <StackHeader title={name} subtitle={entry?.license} />
      <ScrollView
        testID="license-text"
        indicatorStyle="white"
        contentContainerClassName="gap-3 px-5 pb-6 pt-2"
      >
        {entry?.paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable variant="body" color={colors.secondary}>
            {paragraph}
          </AppText>
        ))}
      </ScrollView>
    </Screen>
  );
}
