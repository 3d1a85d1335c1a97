import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { createCollage } from '@/domain/collage/collage';
import { throwIfAborted } from '@/domain/errors';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useFormatters } from '@/hooks/useFormatters';
import { useMediaImport } from '@/hooks/useMediaImport';
import { useImageInputs } from '@/hooks/useToolInputs';
import { navigateBack } from '@/hooks/useToolNavigation';
import { useServices } from '@/providers/ServicesProvider';
import { loadDraft } from '@/services/drafts/drafts';
import { colors, contentColors, sectionColors } from '@/theme/tokens';

import { CollageWorkspace } from './CollageWorkspace';

/** Owns the imported copies of the draft's photos for as long as the workspace uses them. */
function DraftEditor({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation(['collage', 'common', 'tools']);
  const { formatError } = useFormatters();
  const services = useServices();
  const { importFiles } = useMediaImport();
  const {
    value: collage,
    error,
    isLoading,
  } = useAsyncResult(
    useCallback(
      (signal: AbortSignal) =>
        loadDraft(services, draftId, async (file) => {
          throwIfAborted(signal);
          return (await importFiles([file], 'image')).inputs[0];
        }),
      [services, draftId, importFiles],
    ),
  );

  if (collage) return <CollageWorkspace initialCollage={collage} draftId={draftId} />;
  const problem = error
    ? formatError(error)
    : { title: t('drafts.unreadableTitle'), message: t('drafts.unreadableMessage') };
  return (
    <>
      <StackHeader title={t('tools:collage.name')} />
      {isLoading ? (
        <StatusView color={sectionColors.create} title={t('drafts.opening')} />
      ) : (
        <StatusView testID="error-message" icon="alert-circle-outline" color={colors.error} {...problem}>
          <Button variant="secondary" label={t('common:actions.back')} onPress={navigateBack} />
        </StatusView>
      )}
    </>
  );
}

export function CollageEditor(): ReactElement {
  const { draft: draftId } = useLocalSearchParams<{ draft?: string }>();
  const photos = useImageInputs();
  if (draftId !== undefined) return <DraftEditor draftId={draftId} />;
  return <CollageWorkspace initialCollage={createCollage(photos, contentColors.white)} />;
}
