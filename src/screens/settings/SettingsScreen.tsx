import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card, CardRow, ToggleRow } from '@/components/ui/Card';
import type { Choice } from '@/components/ui/ChipGroup';
import { Swatch } from '@/components/ui/ColorField';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Screen, TabHeader } from '@/components/ui/Screen';
import { SliderField } from '@/components/ui/SliderField';
import { Touchable } from '@/components/ui/Touchable';
import { LANGUAGE_CODES, LANGUAGE_ENDONYMS } from '@/domain/languages';
import { useServices } from '@/providers/ServicesProvider';
import { ACCENT_NAMES, type AccentName, type Settings } from '@/stores/settingsStore';
import { accentColors, colors, getTintColor } from '@/theme/tokens';

import { ChoiceRow } from './ChoiceRow';

function PrivacyCard(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Touchable
      testID="open-privacy"
      onPress={() => router.navigate('/privacy')}
      className="flex-row items-center gap-3 overflow-hidden rounded-2xl bg-surface p-3.5"
    >
      <LinearGradient
        colors={[getTintColor(colors.success), `${colors.success}00`]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 0.7, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
      <IconTile name="shield-checkmark" size={44} color={colors.success} />
      <View className="flex-1 gap-0.5">
        <AppText variant="button">{t('privacy.headline')}</AppText>
        <AppText variant="caption" color={colors.secondary}>
          {t('privacy.summary')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.muted} />
    </Touchable>
  );
}

function AccentField({
  value,
  onChange,
}: {
  value: AccentName;
  onChange(name: AccentName): void;
}): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <View className="gap-2 pb-3 pt-3.5">
      <AppText aria-hidden>{t('accent')}</AppText>
      <View role="radiogroup" aria-label={t('accent')} className="-mx-1 max-w-sm flex-row justify-between">
        {ACCENT_NAMES.map((name) => (
          <Swatch
            key={name}
            color={accentColors[name]}
            label={t(`accents.${name}`)}
            isSelected={name === value}
            testID={`accent-${name}`}
            onPress={() => onChange(name)}
          />
        ))}
      </View>
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { device, settings } = useServices();
  const values = useStore(settings);

  const languageOptions: Choice<Settings['language']>[] = [
    { value: 'system', label: t('systemLanguage') },
    ...LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGE_ENDONYMS[code] })),
  ];
  const destinationOptions: Choice<Settings['saveDestination']>[] = [
    { value: 'photos', label: t('common:export.photos'), icon: 'images-outline' },
    { value: 'files', label: t('common:export.files'), icon: 'folder-outline' },
    { value: 'ask', label: t('ask'), icon: 'help-circle-outline' },
  ];

  return (
    <Screen hasTabBar>
      <TabHeader title={t('common:tabs.settings')} />
      <FormScrollView testID="settings-list" keyboardDismissMode="on-drag">
        <View className="gap-4 pb-3 pt-1">
          <PrivacyCard />
          <Card title={t('appearance')}>
            <ChoiceRow
              label={t('language')}
              testID="language"
              options={languageOptions}
              value={values.language}
              onChange={(language) => settings.setState({ language })}
            />
            <AccentField value={values.accent} onChange={(accent) => settings.setState({ accent })} />
          </Card>
          <Card title={t('saving')}>
            <ChoiceRow
              label={t('saveTo')}
              testID="save-destination"
              options={destinationOptions}
              value={values.saveDestination}
              onChange={(saveDestination) => settings.setState({ saveDestination })}
            />
            <SliderField
              label={t('jpgQuality')}
              testID="default-quality"
              minimum={1}
              maximum={100}
              value={values.defaultJpgQuality}
              onChange={(defaultJpgQuality) => settings.setState({ defaultJpgQuality })}
            />
            <ToggleRow
              label={t('keepHistory')}
              caption={t('keepHistoryCaption')}
              testID="keep-history"
              value={values.keepHistory}
              onChange={(keepHistory) => settings.setState({ keepHistory })}
            />
          </Card>
          <Card title={t('about')}>
            <CardRow label={t('version')} value={device.system.appVersion} testID="app-version" />
            <CardRow
              label={t('licenses.title')}
              testID="open-licenses"
              onPress={() => router.navigate('/licenses')}
            />
          </Card>
        </View>
      </FormScrollView>
    </Screen>
  );
}
