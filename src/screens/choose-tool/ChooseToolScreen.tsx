import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ToolSections } from '@/components/catalog/ToolSections';
import { InputStep } from '@/components/tool/InputStep';
import { Notice } from '@/components/ui/Notice';
import { Screen, StackHeader } from '@/components/ui/Screen';
import type { AppError } from '@/domain/errors';
import { MAX_BATCH_COUNT } from '@/domain/limits';
import { useFormatters } from '@/hooks/useFormatters';
import { useAccent } from '@/hooks/useSetting';
import { useToolNavigation } from '@/hooks/useToolNavigation';
import type { ImportResult } from '@/services/importMedia';
import { colors } from '@/theme/tokens';

import { listMatchingTools } from './listMatchingTools';
import { MediaCard } from './MediaCard';
import { useChosenMedia, type MediaSource } from './useChosenMedia';

/** A video among other files. The error's own text speaks of "this tool", and none is chosen yet. */
function isSelectionError(error: AppError | null): boolean {
  return error?.code === 'expected-image';
}

function MatchingTools({
  result: { inputs, rejectedFiles },
  onChange,
}: {
  result: ImportResult;
  onChange(): void;
}): ReactElement {
  const { t } = useTranslation(['common', 'library']);
  const { formatError } = useFormatters();
  const { openToolWithInputs } = useToolNavigation();
  const skippedLines = rejectedFiles.map(({ name, error }) =>
    t('input.skipped', {
      name,
      reason: isSelectionError(error) ? t('library:chooser.selectionRule') : formatError(error).title,
    }),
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
  const heading = isSelectionError(error)
    ? { icon: 'alert-circle-outline' as const, color: colors.error, title: t('chooser.selectionRule') }
    : { icon: 'images-outline' as const, color: accent, title: t('common:home.start.title') };
  return (
    <Screen>
      <StackHeader title={t('chooser.title')} />
      {result ? (
        <MatchingTools result={result} onChange={clearMedia} />
      ) : (
        <InputStep
          introduction={{ ...heading, message: t('chooser.message', { limit: MAX_BATCH_COUNT }) }}
          kind="any"
          mediaImport={mediaImport}
          isPicking={isLoading}
          error={isSelectionError(error) ? null : error}
          onPick={pickMedia}
        />
      )}
    </Screen>
  );
}
