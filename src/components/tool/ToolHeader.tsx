import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Screen';
import { isMediaFormat } from '@/domain/fileFormats';
import { MAX_BATCH_COUNT } from '@/domain/limits';
import type { MediaInput } from '@/domain/media';
import type { Output } from '@/domain/outputs';
import { useFormatters } from '@/hooks/useFormatters';
import { useToolNavigation } from '@/hooks/useToolNavigation';
import { useToolSession } from '@/providers/ToolSession';

interface ToolHeaderProps {
  /** What "Continue in another tool" passes on: the outputs, or the inputs of a tool that makes no file. */
  continuedFiles: (Output | MediaInput)[];
  /** The photos that the subtitle counts, where the editor adds and removes them. */
  inputs?: MediaInput[];
  children?: ReactNode;
}

export function ToolHeader({
  continuedFiles,
  inputs: editorInputs,
  children,
}: ToolHeaderProps): ReactElement {
  const { t } = useTranslation(['common', 'tools']);
  const { formatDuration, formatFileSize } = useFormatters();
  const { openToolChooser } = useToolNavigation();
  const { toolId, jobState, clearInputs, resetEditor } = useToolSession();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const inputs = editorInputs ?? jobState.inputs;
  const toolName = t(`tools:${toolId}.name`);

  function getSubtitle(): string | undefined {
    const [input] = inputs;
    if (inputs.length > 1) return t('photoCount', { count: inputs.length });
    if (input?.kind !== 'video') return input?.name;
    return [input.name, formatDuration(input.durationMs), formatFileSize(input.byteCount)].join(' · ');
  }

  const mediaFiles = continuedFiles.filter(({ format }) => isMediaFormat(format));
  const actions: SheetAction[] = [];
  if (clearInputs) {
    actions.push({
      label: t('menu.chooseAnother'),
      icon: 'images-outline',
      testID: 'choose-another',
      onPress: clearInputs,
    });
  }
  if (mediaFiles.length > 0 && mediaFiles.length <= MAX_BATCH_COUNT) {
    actions.push({
      label: t('menu.continue'),
      icon: 'arrow-redo-outline',
      testID: 'continue-in-tool',
      onPress: () => openToolChooser(mediaFiles),
    });
  }
  actions.push({
    label: t('menu.reset'),
    icon: 'refresh-outline',
    testID: 'reset-options',
    onPress: resetEditor,
  });

  return (
    <>
      <StackHeader title={toolName} subtitle={getSubtitle()}>
        {children}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('menu.open')}
          testID="open-menu"
          onPress={() => setIsMenuVisible(true)}
        />
      </StackHeader>
      <ActionSheet
        title={toolName}
        actions={actions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
