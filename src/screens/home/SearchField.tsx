import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { AppTextInput } from '@/components/ui/TextField';
import { colors } from '@/theme/tokens';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange(query: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mx-4 mb-3 mt-1 flex-row items-center gap-2.5 rounded-xl bg-surface pl-3.5 pr-1">
      <Icon name="search" size={18} color={colors.muted} />
      <AppTextInput
        role="searchbox"
        aria-label={t('home.search')}
        testID="search-input"
        placeholder={t('home.search')}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 w-0 grow p-0"
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.muted}
          label={t('actions.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
