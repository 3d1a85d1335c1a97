import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnalysisEmpty, AnalysisPending } from '@/components/tool/AnalysisStatus';
import { LivePreview } from '@/components/tool/SceneTool';
import { ToolHeader } from '@/components/tool/ToolHeader';
import { ToolPanes } from '@/components/tool/ToolPanes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Note, Notice } from '@/components/ui/Notice';
import { QR_KIND_ICONS } from '@/domain/qr/content';
import { parsePayload } from '@/domain/qr/parsePayload';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useFeedback } from '@/hooks/useFeedback';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { useAccent } from '@/hooks/useSetting';
import { useImageInput } from '@/hooks/useToolInputs';
import { useDevice } from '@/providers/ServicesProvider';
import { colors } from '@/theme/tokens';

import { findQrCode, type FoundQrCode } from './findQrCode';
import { createHighlightScene } from './highlightScene';
import { QrFieldList } from './QrFieldList';

function FoundCode({ code }: { code: FoundQrCode }): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { copyText } = useFeedback();
  const accent = useAccent();
  const input = useImageInput();
  const { kind, fields } = parsePayload(code.payload);
  const password = fields.find(({ name }) => name === 'password');
  const createScene = useCallback<SceneFactory>(
    (image, size) => createHighlightScene(image, size, code.corners, accent),
    [code, accent],
  );

  const summary = (
    <View testID="qr-found" accessible aria-live="polite" className="min-h-12 flex-row items-center gap-3">
      <IconTile name={QR_KIND_ICONS[kind]} size={44} color={accent} />
      <View className="flex-1">
        <AppText variant="section">{t(`qr.kinds.${kind}`)}</AppText>
        <AppText variant="caption" color={colors.muted}>
          {t('decode.found')}
        </AppText>
      </View>
    </View>
  );
  const copyButton = (
    <Button
      icon="copy-outline"
      label={password ? t('decode.copyPassword') : t('common:actions.copy')}
      testID="copy-content"
      onPress={() => copyText(password?.value ?? fields.map(({ value }) => value).join('\n'))}
    />
  );

  return (
    <>
      <ToolHeader continuedFiles={[input]} />
      <ToolPanes preview={<LivePreview createScene={createScene} />} summary={summary} footer={copyButton}>
        {input.frameCount > 1 && (
          <Notice
            tone="warning"
            testID="first-frame-notice"
            message={t('common:input.firstFrame', { names: input.name })}
          />
        )}
        <QrFieldList fields={fields} />
        {code.isEncodingGuessed && (
          <Note tone="warning" testID="encoding-note" message={t('decode.encodingNote')} />
        )}
        {kind === 'url' && <Note tone="private" message={t('decode.linkNote')} />}
      </ToolPanes>
    </>
  );
}

export function DecodeQrEditor(): ReactElement {
  const { t } = useTranslation('create');
  const device = useDevice();
  const input = useImageInput();
  const {
    value: code,
    error,
    isLoading,
  } = useAsyncResult(
    useCallback((signal: AbortSignal) => findQrCode({ device, signal }, input), [device, input]),
  );

  if (isLoading || error) return <AnalysisPending title={t('decode.searching')} error={error} />;
  if (code) return <FoundCode code={code} />;
  return (
    <AnalysisEmpty
      icon="qr-code-outline"
      testID="qr-not-found"
      title={t('decode.notFound.title')}
      message={t('decode.notFound.message')}
    />
  );
}
