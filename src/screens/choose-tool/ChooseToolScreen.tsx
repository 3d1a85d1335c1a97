import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ToolSections } from '@/components/catalog/ToolSections';
import { InputStep } from '@/components/tool/InputStep';
import { Notice } from '@/components/ui/Notice';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { MAX_BATCH_COUNT } from '@/domain/limits';
import { useFormatters } from '@/hooks/useFormatters';
import { useAccent } from '@/hooks/useSetting';
import { useToolNavigation } from '@/hooks/useToolNavigation';
import type { ImportResult } from '@/services/importMedia';

import { listMatchingTools } from './listMatchingTools';
import { MediaCard } from './MediaCard';
import { useChosenMedia, type MediaSource } from './useChosenMedia';

function MatchingTools({
  result: { inputs, rejectedFiles },
  onChange,
}: {
  result: ImportResult;
  onChange(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { openToolWithInputs } = useToolNavigation();
  const skippedLines = rejectedFiles.map(({ name, error }) =>
    t('input.skipped', { name, reason: formatError(error).title }),
  );
  return (
    <ScrollView
      testID="matching-tools"
      indicatorStyle="white"
      contentContainerClassName="gap-6 px-4 pb-6 pt-1"
    >
      <View className="gap-2.5">
        <MediaCard inputs={inputs} onChange={onChange} />
        {skippedLines.length > 0 && (
          <Notice tone="warning" testID="skipped-files" message={skippedLines.join('\n')} />
        )}
      </View>
      <ToolSections
        tools={listMatchingTools(inputs)}
        onOpen={(tool) => openToolWithInputs(tool.id, inputs)}
      />
    </ScrollView>
  );
}

/** Lists the tools that accept media that was picked here, shared into the app, or passed on by another screen. */
export function ChooseToolScreen(source: MediaSource): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const accent = useAccent();
  const { mediaImport, result, error, isLoading, pickMedia, clearMedia } = useChosenMedia(source);
  return (
    <Screen>
      <StackHeader title={t('chooser.title')} />
      {result ? (
        <MatchingTools result={result} onChange={clearMedia} />
      ) : (
        <InputStep
          introduction={{
            icon: 'images-outline',
            color: accent,
            title: t('common:home.start.title'),
            message: t('chooser.message', { limit: MAX_BATCH_COUNT }),
          }}
          kind="any"
          mediaImport={mediaImport}
          isPicking={isLoading}
          error={error}
          onPick={pickMedia}
        />
      )}
    </Screen>
  );
}
