import { useCallback, useEffect, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreviewPlaceholder } from '@/components/preview/PreviewPlaceholder';
import { InputStep } from '@/components/tool/InputStep';
import { Screen, StackHeader } from '@/components/ui/Screen';
import { toAppError } from '@/domain/errors';
import { acceptsInputs, type InputKind } from '@/domain/inputRules';
import { IDLE_JOB_STATE, reduceJob, type JobState } from '@/domain/jobReducer';
import type { MediaInput } from '@/domain/media';
import type { ToolDefinition } from '@/domain/toolDefinition';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useMediaImport, type PickSource } from '@/hooks/useMediaImport';
import { useServices } from '@/providers/ServicesProvider';
import { ToolSessionContext, type DiscardInterceptor, type ToolSession } from '@/providers/ToolSession';
import type { RejectedFile } from '@/services/importMedia';
import { addRecentTool } from '@/stores/settingsStore';
import { sectionColors } from '@/theme/tokens';

function createInitialState(
  tool: ToolDefinition,
  handedInputs: MediaInput[] | undefined,
  opensDraft: boolean,
): JobState {
  if (tool.input === 'none' || opensDraft)
    return reduceJob(IDLE_JOB_STATE, { type: 'inputLoaded', inputs: [] });
  if (handedInputs && acceptsInputs(tool.input, handedInputs)) {
    return reduceJob(IDLE_JOB_STATE, { type: 'inputLoaded', inputs: handedInputs });
  }
  return IDLE_JOB_STATE;
}

interface ToolScreenProps {
  tool: ToolDefinition;
  /** The id of inputs that the screen beneath hands over. */
  handoffId?: string;
  /** The editor loads a draft of its own, so the input step is skipped. */
  opensDraft: boolean;
}

/** Takes a tool from its input step to its editor, and holds the job state that both share. */
export function ToolScreen({ tool, handoffId = '', opensDraft }: ToolScreenProps): ReactElement {
  const { t } = useTranslation('tools');
  const { settings, inputHandoffs } = useServices();
  const mediaImport = useMediaImport();
  const [jobState, dispatch] = useReducer(reduceJob, tool, () =>
    createInitialState(tool, inputHandoffs.get(handoffId), opensDraft),
  );
  const [rejectedFiles, setRejectedFiles] = useState<RejectedFile[]>([]);
  const [selectedIndex, selectIndex] = useState(0);
  const [resetCount, setResetCount] = useState(0);
  const [exportedRunId, setExportedRunId] = useState<string | null>(null);
  const [discardInterceptor, storeDiscardInterceptor] = useState<DiscardInterceptor | null>(null);
  const setDiscardInterceptor = useCallback(
    (interceptor: DiscardInterceptor | null) => storeDiscardInterceptor(() => interceptor),
    [],
  );
  const { value: Editor, error: editorError } = useAsyncResult(tool.loadEditor);
  const hasInput = jobState.status !== 'idle' && jobState.status !== 'picking';

  useEffect(() => {
    if (hasInput) addRecentTool(settings, tool.id);
  }, [hasInput, settings, tool.id]);

  async function pickInputs(source: PickSource, kind: InputKind): Promise<void> {
    dispatch({ type: 'pickStarted' });
    try {
      const result = await mediaImport.pickMedia(source, kind);
      setRejectedFiles(result?.rejectedFiles ?? []);
      selectIndex(0);
      dispatch(
        result ? { type: 'inputLoaded', inputs: result.inputs } : { type: 'inputCleared', error: null },
      );
    } catch (error) {
      dispatch({ type: 'inputCleared', error: toAppError(error) });
    }
  }

  function clearInputs(): void {
    dispatch({ type: 'inputCleared', error: null });
    mediaImport.discardImports();
  }

  function requestDiscard(proceed: () => void): void {
    if (discardInterceptor) discardInterceptor(proceed);
    else proceed();
  }

  if (editorError) throw editorError;

  if (hasInput && Editor) {
    const session: ToolSession = {
      toolId: tool.id,
      jobState,
      dispatch,
      rejectedFiles,
      selectedIndex,
      selectIndex,
      clearInputs: tool.input === 'none' || opensDraft ? null : () => requestDiscard(clearInputs),
      resetEditor: () => requestDiscard(() => setResetCount(resetCount + 1)),
      isResultExported: exportedRunId !== null && exportedRunId === jobState.runId,
      markResultExported: () => setExportedRunId(jobState.runId),
      setDiscardInterceptor,
    };
    return (
      <Screen>
        <ToolSessionContext value={session}>
          <Editor key={resetCount} />
        </ToolSessionContext>
      </Screen>
    );
  }

  const kind = tool.input;
  return (
    <Screen>
      <StackHeader title={t(`${tool.id}.name`)} />
      {hasInput || kind === 'none' ? (
        <PreviewPlaceholder />
      ) : (
        <InputStep
          introduction={{
            icon: tool.icon,
            color: sectionColors[tool.section],
            title: t(`${tool.id}.headline`),
            message: t(`${tool.id}.description`),
          }}
          kind={kind}
          mediaImport={mediaImport}
          isPicking={jobState.status === 'picking'}
          error={jobState.error}
          onPick={(source) => void pickInputs(source, kind)}
        />
      )}
    </Screen>
  );
}
