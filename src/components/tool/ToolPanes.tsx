import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useKeyboardVisibility } from '@/hooks/useKeyboardVisibility';
import { useToolSession } from '@/providers/ToolSession';

/** The share of the window's height that the preview keeps, however many controls there are. */
const MIN_PREVIEW_RATIOS = { regular: 0.36, shortWindow: 0.28, withKeyboard: 0.14 };
const COMPACT_PREVIEW_RATIO = 0.22;
const SHORT_WINDOW_HEIGHT = 700;

interface ToolPanesProps {
  preview: ReactNode;
  /** Leaves more height to the children, where they matter more than the picture. */
  isPreviewCompact?: boolean;
  /** Fixed between the preview and the controls. */
  summary?: ReactNode;
  /** The controls, which scroll. */
  children?: ReactNode;
  /** Fixed at the bottom, and hidden while the keyboard is open. */
  footer?: ReactNode;
}

/** The body of a tool screen. The preview takes all the height that the controls leave. */
export function ToolPanes({
  preview,
  isPreviewCompact,
  summary,
  children,
  footer,
}: ToolPanesProps): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { rejectedFiles } = useToolSession();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardVisibility();
  const windowKind = height < SHORT_WINDOW_HEIGHT ? 'shortWindow' : 'regular';
  const minRatio = MIN_PREVIEW_RATIOS[isKeyboardVisible ? 'withKeyboard' : windowKind];
  const minHeight = height * (isPreviewCompact ? Math.min(minRatio, COMPACT_PREVIEW_RATIO) : minRatio);
  const skippedLines = rejectedFiles.map(({ name, error }) =>
    t('input.skipped', { name, reason: formatError(error).title }),
  );

  return (
    <>
      <View className="mx-4 mb-3 flex-1 overflow-hidden rounded-2xl bg-surface" style={{ minHeight }}>
        {preview}
      </View>
      {summary && <View className="gap-2.5 px-4 pb-2.5">{summary}</View>}
      <FormScrollView testID="tool-controls" className="shrink grow-0">
        {skippedLines.length > 0 && (
          <Notice tone="warning" testID="skipped-files" message={skippedLines.join('\n')} />
        )}
        {children}
      </FormScrollView>
      {footer && (
        <View className={`border-t border-divider px-4 py-3 ${isKeyboardVisible ? 'hidden' : 'flex'}`}>
          {footer}
        </View>
      )}
    </>
  );
}
