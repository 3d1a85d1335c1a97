import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TileGroup } from '@/components/ui/TileGroup';
import { getContainRect, type Size } from '@/domain/geometry';
import { colors, contentColors } from '@/theme/tokens';

import { getPageLayout, MARGINS, PAPERS, type PageLayout, type PageOptions } from './pageLayout';

const DIAGRAM_BOUNDS = { x: 0, y: 0, width: 52, height: 36 };

/** A small page, with the photo's area in `color`. */
function PageDiagram({ layout, color }: { layout: PageLayout; color: string }): ReactElement {
  const pageRect = getContainRect(layout.size, DIAGRAM_BOUNDS);
  const scale = pageRect.width / layout.size.width;
  return (
    <View className="justify-center" style={{ height: DIAGRAM_BOUNDS.height }}>
      <View
        className="items-center justify-center overflow-hidden rounded-sm"
        style={{ width: pageRect.width, height: pageRect.height, backgroundColor: contentColors.white }}
      >
        <View
          style={{
            width: layout.imageRect.width * scale,
            height: layout.imageRect.height * scale,
            backgroundColor: color,
          }}
        />
      </View>
    </View>
  );
}

interface PaperFieldsProps {
  /** The photo that the diagrams lay out. */
  image: Size;
  options: PageOptions;
  onChange(changes: Partial<PageOptions>): void;
}

export function PaperFields({ image, options, onChange }: PaperFieldsProps): ReactElement {
  const { t } = useTranslation('compress');
  return (
    <>
      <TileGroup
        label={t('pdf.panels.paper')}
        options={PAPERS.map((paper) => ({
          value: paper,
          label: t(`pdf.papers.${paper}`),
          testID: `paper-${paper}`,
          renderVisual: (color) => (
            <PageDiagram
              layout={getPageLayout(image, { ...options, paper })}
              color={paper === options.paper ? color : colors.track}
            />
          ),
        }))}
        value={options.paper}
        onChange={(paper) => onChange({ paper })}
        columnCount={3}
      />
      <SegmentedControl
        label={t('pdf.margin')}
        options={MARGINS.map((margin) => ({
          value: margin,
          label: t(`pdf.margins.${margin}`),
          testID: `margin-${margin}`,
        }))}
        value={options.margin}
        onChange={(margin) => onChange({ margin })}
      />
    </>
  );
}
