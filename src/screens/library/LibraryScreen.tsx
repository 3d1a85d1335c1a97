import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { ScrollRow } from '@/components/ui/ChipGroup';
import { Screen, TabHeader } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { useNarrowWindow } from '@/hooks/useNarrowWindow';
import { useAccent } from '@/hooks/useSetting';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useServices } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

import { DeleteDialog } from './DeleteDialog';
import { DraftsTab } from './DraftsTab';
import { OutputsTab } from './OutputsTab';
import { PaletteTab } from './PaletteTab';
import { PresetsTab } from './PresetsTab';
import { useRecordDeletion } from './useRecordDeletion';

const TAB_IDS = ['outputs', 'drafts', 'presets', 'palette'] as const;

type TabId = (typeof TAB_IDS)[number];

function PillTabs({ activeTabId }: { activeTabId: TabId }): ReactElement {
  const { t } = useTranslation('library');
  const accent = useAccent();
  const textVariant = useNarrowWindow() ? 'chip' : 'strong';
  return (
    <View role="tablist" className="px-4 pb-3">
      <ScrollRow>
        {TAB_IDS.map((tabId) => {
          const isActive = tabId === activeTabId;
          return (
            <Touchable
              key={tabId}
              role="tab"
              aria-selected={isActive}
              testID={`library-tab-${tabId}`}
              onPress={() => router.setParams({ tab: tabId })}
              className="min-h-11 grow justify-center"
            >
              <View
                className="min-h-[38px] items-center justify-center rounded-full px-2"
                style={{ backgroundColor: isActive ? accent : colors.surface }}
              >
                <AppText variant={textVariant} color={isActive ? colors.inverse : colors.secondary}>
                  {t(`tabs.${tabId}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollRow>
    </View>
  );
}

/** The route's `tab` parameter selects the tab. */
export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { outputRepository } = useServices();
  const { deleteAll } = useRecordDeletion();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const activeTabId = TAB_IDS.find((tabId) => tabId === tab) ?? 'outputs';
  const totals = useStoredValue(outputRepository, outputRepository.getTotals).value;
  const [isConfirming, setIsConfirming] = useState(false);
  const canClear = activeTabId === 'outputs' && totals !== null && totals.recordCount > 0;

  return (
    <Screen hasTabBar>
      <TabHeader title={t('common:tabs.library')}>
        {canClear && (
          <TextButton label={t('clear.action')} testID="clear-all" onPress={() => setIsConfirming(true)} />
        )}
      </TabHeader>
      <PillTabs activeTabId={activeTabId} />
      {activeTabId === 'outputs' && <OutputsTab totals={totals} />}
      {activeTabId === 'drafts' && <DraftsTab />}
      {activeTabId === 'presets' && <PresetsTab />}
      {activeTabId === 'palette' && <PaletteTab />}
      <DeleteDialog
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.action')}
        onConfirm={deleteAll}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
