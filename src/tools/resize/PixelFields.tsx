import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, ToggleRow } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import type { Size } from '@/domain/geometry';
import { MAX_SIDE_PX } from '@/domain/limits';
import { useImageInput, useImageInputs } from '@/hooks/useToolInputs';

import { getResizedSize, scaleToSide, toResizeParams, type ResizeDraft } from './resizeRules';

/** The two fields stack when a row has no room for both. */
const MIN_FIELD_WIDTH = 170;

type PixelDraft = Extract<ResizeDraft, { unit: 'px' }>;

interface PixelFieldsProps {
  draft: PixelDraft;
  onChange(draft: PixelDraft): void;
  /** Directly under the sides, where the keyboard does not cover it. */
  feedback: ReactNode;
}

/** With the ratio locked, the sides of one photo follow each other, and those of a batch are bounds. */
export function PixelFields({ draft, onChange, feedback }: PixelFieldsProps): ReactElement {
  const { t } = useTranslation('compress');
  const { fontScale } = useWindowDimensions();
  const input = useImageInput();
  const isBatch = useImageInputs().length > 1;
  const areSidesLinked = draft.isAspectLocked && !isBatch;
  const params = toResizeParams(draft);
  // A preset holds bounds, which one photo need not fill.
  const shownDraft = areSidesLinked && params ? { ...draft, ...getResizedSize(input, params) } : draft;

  function setSide(side: keyof Size, length: number | null): void {
    const sides = areSidesLinked && length !== null ? scaleToSide(input, side, length) : { [side]: length };
    onChange({ ...shownDraft, ...sides });
  }

  function setAspectLock(isAspectLocked: boolean): void {
    const sides = isAspectLocked && !isBatch && draft.width ? scaleToSide(input, 'width', draft.width) : null;
    onChange({ ...shownDraft, ...sides, isAspectLocked });
  }

  function renderSideField(side: keyof Size): ReactElement {
    return (
      <View className="grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
        <Card>
          <NumberField
            label={t(`resize.${side}`)}
            testID={`${side}-input`}
            minimum={1}
            maximum={MAX_SIDE_PX}
            value={shownDraft[side]}
            onChange={(length) => setSide(side, length)}
          />
        </Card>
      </View>
    );
  }

  const lockedCaption = isBatch ? t('resize.fitsWithin') : undefined;
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {renderSideField('width')}
        {renderSideField('height')}
      </View>
      {feedback}
      <Card>
        <ToggleRow
          label={t('resize.lockAspect')}
          caption={draft.isAspectLocked ? lockedCaption : t('resize.stretches')}
          testID="lock-aspect"
          value={draft.isAspectLocked}
          onChange={setAspectLock}
        />
      </Card>
    </>
  );
}
