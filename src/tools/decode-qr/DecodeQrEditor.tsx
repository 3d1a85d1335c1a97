import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LivePreview } from '@/components/tool/SceneTool';
import { ToolHeader } from '@/components/tool/ToolHeader';
import { ToolPanes } from '@/components/tool/ToolPanes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Note, Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QR_KIND_ICONS } from '@/domain/qr/content';
import { parsePayload } from '@/domain/qr/parsePayload';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { useAccent } from '@/hooks/useSetting';
import { useImageInput } from '@/hooks/useToolInputs';
import { useDevice } from '@/providers/ServicesProvider';
import { useToolSession } from '@/providers/ToolSession';
import { colors } from '@/theme/tokens';

import { findQrCode } from './findQrCode';
import { createHighlightScene } from './highlightScene';
import { QrFieldList } from './QrFieldList';

export function DecodeQrEditor(): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatError } = useFormatters();
  const { copyText } = useFeedback();
  const { clearInputs } = useToolSession();
  const device = useDevice();
  const accent = useAccent();
  const input = useImageInput();
  const [progress, setProgress] = useState(0);
  const {
    value: code,
    error,
    isLoading,
  } = useAsyncResult(
    useCallback(
      (signal: AbortSignal) =>
        findQrCode(
          {
            device,
            signal,
            reportProgress: (fraction) => setProgress((previous) => Math.max(previous, fraction)),
          },
          input,
        ),
      [device, input],
    ),
  );
  const content = useMemo(() => code && parsePayload(code.payload), [code]);
  const createScene = useMemo<SceneFactory | null>(
    () => code && ((image, size) => createHighlightScene(image, size, code.corners, accent)),
    [code, accent],
  );

  function renderSummary(): ReactElement {
    if (isLoading) {
      return (
        <View testID="qr-searching" className="min-h-12 justify-center gap-2">
          <AppText color={colors.secondary}>{t('decode.searching')}</AppText>
          <ProgressBar fraction={progress} label={t('decode.searching')} />
        </View>
      );
    }
    if (!content) {
      const description = error
        ? formatError(error)
        : { title: t('decode.notFound.title'), message: t('decode.notFound.message') };
      return <Notice tone={error ? 'error' : 'warning'} testID="error-message" {...description} />;
    }
    return (
      <View testID="qr-found" accessible aria-live="polite" className="min-h-12 flex-row items-center gap-3">
        <IconTile name={QR_KIND_ICONS[content.kind]} size={44} color={accent} />
        <View className="flex-1">
          <AppText variant="section">{t(`qr.kinds.${content.kind}`)}</AppText>
          <AppText variant="caption" color={colors.muted}>
            {t('decode.found')}
          </AppText>
        </View>
      </View>
    );
  }

  function renderFooter(): ReactElement {
    if (!code || !content) {
      return (
        <Button
          variant={isLoading ? 'secondary' : 'primary'}
          icon="images-outline"
          label={t('decode.tryAnother')}
          testID="try-another"
          onPress={clearInputs}
        />
      );
    }
    const password = content.fields.find(({ name }) => name === 'password');
    return (
      <Button
        icon="copy-outline"
        label={password ? t('decode.copyPassword') : t('common:actions.copy')}
        testID="copy-content"
        onPress={() => copyText(password?.value ?? content.fields.map(({ value }) => value).join('\n'))}
      />
    );
  }

  return (
    <>
      <ToolHeader continuedFiles={[input]} />
      <ToolPanes
        preview={<LivePreview createScene={createScene} />}
        summary={renderSummary()}
        footer={renderFooter()}
      >
        {input.frameCount > 1 && (
          <Notice
            tone="warning"
            testID="first-frame-notice"
            message={t('common:input.firstFrame', { names: input.name })}
          />
        )}
        {content && <QrFieldList fields={content.fields} />}
        {content?.kind === 'url' && <Note tone="private" message={t('decode.linkNote')} />}
      </ToolPanes>
    </>
  );
}
