import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubjectDetection, type SubjectEditorProps } from '@/components/subject/SubjectDetection';
import { SubjectToolLayout } from '@/components/subject/SubjectToolLayout';
import { useSelection } from '@/components/subject/useSelection';
import { ImagePickerSheet } from '@/components/tool/ImagePickerSheet';
import { Card, ToggleRow } from '@/components/ui/Card';
import { ColorField } from '@/components/ui/ColorField';
import { TileGroup } from '@/components/ui/TileGroup';
import type { ImageInput } from '@/domain/media';
import { useSceneJob, type ExportSceneFactory } from '@/hooks/useSceneJob';
import { contentColors } from '@/theme/tokens';

import { CutoutPreview } from './CutoutPreview';
import { createCutoutExportScene } from './cutoutScene';

const BACKDROP_ICONS = {
  transparent: 'grid-outline',
  color: 'color-fill-outline',
  image: 'images-outline',
} as const;
const BACKDROP_KINDS = ['transparent', 'color', 'image'] as const;

type BackdropKind = (typeof BACKDROP_KINDS)[number];

function CutoutEditor({ photo, matte }: SubjectEditorProps): ReactElement {
  const { t } = useTranslation(['smart', 'common']);
  const selection = useSelection(matte);
  const [backdropKind, setBackdropKind] = useState<BackdropKind>('transparent');
  const [color, setColor] = useState<string>(contentColors.white);
  const [backdropImage, setBackdropImage] = useState<ImageInput | null>(null);
  const [isPickingImage, setIsPickingImage] = useState(false);
  const [cropsToSubject, setCropsToSubject] = useState(false);
  const backdrop = { transparent: null, color, image: backdropImage }[backdropKind];
  const isTransparent = backdrop === null || (typeof backdrop !== 'string' && backdrop.hasAlpha);

  const createScene = useCallback<ExportSceneFactory>(
    (image, _input, context) =>
      createCutoutExportScene(context, image, { selection: selection.scene, backdrop, cropsToSubject }),
    [selection.scene, backdrop, cropsToSubject],
  );
  const sceneJob = useSceneJob(selection.isUnmarked ? null : createScene, 'cutout', isTransparent);

  /** Pressing Image while it is selected replaces the image. */
  function chooseBackdropKind(kind: BackdropKind): void {
    if (kind === 'image' && (!backdropImage || backdropKind === 'image')) setIsPickingImage(true);
    else setBackdropKind(kind);
  }

  function applyBackdropImage([image]: ImageInput[]): void {
    if (!image) return;
    setBackdropImage(image);
    setBackdropKind('image');
  }

  return (
    <>
      <SubjectToolLayout
        photo={photo}
        selection={selection}
        sceneJob={sceneJob}
        resultPreview={
          <CutoutPreview
            photo={photo}
            selection={selection.scene}
            backdrop={backdrop}
            cropsToSubject={cropsToSubject}
            isFlattened={sceneJob.isFlattened}
          />
        }
      >
        <TileGroup
          label={t('subject.background')}
          columnCount={3}
          value={backdropKind}
          onChange={chooseBackdropKind}
          options={BACKDROP_KINDS.map((value) => ({
            value,
            icon: BACKDROP_ICONS[value],
            label: t(
              value === 'image' && backdropKind === 'image' ? 'cutout.changeImage' : `cutout.${value}`,
            ),
            testID: `backdrop-${value}`,
          }))}
        />
        <Card>
          {backdropKind === 'color' && (
            <ColorField label={t('common:fields.color')} value={color} onChange={setColor} />
          )}
          <ToggleRow
            label={t('cutout.crop')}
            testID="crop-to-subject"
            value={cropsToSubject}
            onChange={setCropsToSubject}
          />
        </Card>
      </SubjectToolLayout>
      <ImagePickerSheet
        title={t('cutout.imageTitle')}
        maxCount={1}
        isVisible={isPickingImage}
        onClose={() => setIsPickingImage(false)}
        onPicked={applyBackdropImage}
      />
    </>
  );
}

export function RemoveBackgroundEditor(): ReactElement {
  return <SubjectDetection Editor={CutoutEditor} />;
}
