import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AnalysisEmpty, AnalysisPending } from '@/components/tool/AnalysisStatus';
import { DiscardGuard } from '@/components/tool/DiscardGuard';
import { ToolHeader } from '@/components/tool/ToolHeader';
import { ToolPanes } from '@/components/tool/ToolPanes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useFeedback } from '@/hooks/useFeedback';
import { useImageInput } from '@/hooks/useToolInputs';
import { useServices } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

import { recognizeText, type RecognizedText } from './recognizeText';
import { TextHighlights } from './TextHighlights';

/** The field scrolls inside this share of the window, so that it stays above the keyboard. */
const FIELD_HEIGHT_RATIO = 0.26;

function RecognizedTextEditor({ result }: { result: RecognizedText }): ReactElement {
  const { t } = useTranslation(['smart', 'common']);
  const { exporter } = useServices().device;
  const { copyText, showFailure } = useFeedback();
  const input = useImageInput();
  const fieldHeight = useWindowDimensions().height * FIELD_HEIGHT_RATIO;
  const [text, setText] = useState(result.text);
  const [deliveredText, setDeliveredText] = useState(result.text);
  const isEmpty = text.trim() === '';

  function handleCopy(): void {
    copyText(text);
    setDeliveredText(text);
  }

  const summary = (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name="checkmark-circle" size={22} color={colors.success} />
      <AppText variant="section" testID="line-count" className="shrink">
        {t('text.lineCount', { count: result.boxes.length })}
      </AppText>
    </View>
  );
  const footer = (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        icon="copy-outline"
        label={t('common:actions.copy')}
        testID="copy-text"
        disabled={isEmpty}
        onPress={handleCopy}
      />
      <Button
        className="flex-1"
        variant="secondary"
        icon="share-outline"
        label={t('common:actions.share')}
        testID="share-text"
        disabled={isEmpty}
        onPress={() => void exporter.shareText(text).catch(showFailure)}
      />
    </View>
  );

  return (
    <>
      <ToolHeader continuedFiles={[input]} />
      <ToolPanes preview={<TextHighlights boxes={result.boxes} />} summary={summary} footer={footer}>
        <Card>
          <TextField
            multiline
            autoCorrect={false}
            label={t('text.field')}
            testID="recognized-text"
            style={{ height: fieldHeight }}
            value={text}
            onChangeText={setText}
          />
        </Card>
      </ToolPanes>
      <DiscardGuard hasUnsavedChanges={text !== deliveredText && text !== result.text} />
    </>
  );
}

export function RecognizeTextEditor(): ReactElement {
  const { t } = useTranslation('smart');
  const { device, jobQueue } = useServices();
  const input = useImageInput();
  const { value, error } = useAsyncResult(
    useCallback(
      (signal: AbortSignal) => jobQueue.enqueue(() => recognizeText(device, input, signal)),
      [device, jobQueue, input],
    ),
  );

  if (!value) return <AnalysisPending title={t('text.reading')} error={error} />;
  if (value.text === '') {
    return (
      <AnalysisEmpty
        icon="text-outline"
        testID="no-text"
        title={t('text.noneTitle')}
        message={t('text.noneMessage')}
      />
    );
  }
  return <RecognizedTextEditor result={value} />;
}
