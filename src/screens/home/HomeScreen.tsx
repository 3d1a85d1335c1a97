import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ToolGrid } from '@/components/catalog/ToolGrid';
import { ToolSections } from '@/components/catalog/ToolSections';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Screen, TabHeader } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { Touchable } from '@/components/ui/Touchable';
import type { ToolDefinition } from '@/domain/toolDefinition';
import { searchTools } from '@/domain/toolSearch';
import { colors, getTintColor } from '@/theme/tokens';
import { TOOL_CATALOG } from '@/tools/catalog';

import { RecentTools } from './RecentTools';
import { SearchField } from './SearchField';
import { StartCard } from './StartCard';

function openTool(tool: ToolDefinition): void {
  router.navigate({ pathname: '/tool/[toolId]', params: { toolId: tool.id } });
}

function PrivacyBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="privacy-badge"
      onPress={() => router.navigate('/privacy')}
      className="min-h-11 shrink justify-center"
    >
      <View
        className="flex-row items-center gap-1.5 rounded-full px-3 py-1.5"
        style={{ backgroundColor: getTintColor(colors.success) }}
      >
        <Icon name="shield-checkmark" size={14} color={colors.success} />
        <AppText variant="chip" color={colors.success} className="shrink" maxFontSizeMultiplier={1.2}>
          {t('home.privacyBadge')}
        </AppText>
      </View>
    </Touchable>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['common', 'tools']);
  const [query, setQuery] = useState('');
  const entries = TOOL_CATALOG.map((tool) => ({
    ...tool,
    name: t(`tools:${tool.id}.name`),
    keywords: t(`tools:${tool.id}.keywords`),
  }));
  const matches = query.trim() ? searchTools(entries, query) : null;

  return (
    <Screen hasTabBar>
      <TabHeader title="Pixtuck">
        <PrivacyBadge />
      </TabHeader>
      <SearchField query={query} onChange={setQuery} />
      {matches?.length === 0 ? (
        <StatusView
          testID="no-results"
          icon="search-outline"
          title={t('home.noResults.title', { query: query.trim() })}
          message={t('home.noResults.message')}
        >
          <Button variant="secondary" label={t('home.noResults.action')} onPress={() => setQuery('')} />
        </StatusView>
      ) : (
        <ScrollView
          key={matches ? 'matches' : 'catalog'}
          testID="home-list"
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          indicatorStyle="white"
          contentContainerClassName="gap-6 px-4 pb-6"
        >
          {matches ? (
            <ToolGrid tools={matches} onOpen={openTool} />
          ) : (
            <>
              <StartCard />
              <RecentTools onOpen={openTool} />
              <ToolSections tools={TOOL_CATALOG} onOpen={openTool} />
            </>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
