import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScenePreview } from '@/components/preview/ScenePreview';
import { SubjectDetection, type SubjectEditorProps } from '@/components/subject/SubjectDetection';
import { SubjectToolLayout } from '@/components/subject/SubjectToolLayout';
import { useSelection } from '@/components/subject/useSelection';
import { Card } from '@/components/ui/Card';
import { SliderField } from '@/components/ui/SliderField';
import { useSceneJob, type ExportSceneFactory } from '@/hooks/useSceneJob';
import { flattenScene } from '@/services/drawing/rasterizeScene';
import { createImageScene } from '@/services/drawing/scene';

import { createBlurExportScene, createBlurPreviewScene, MAX_STRENGTH } from './blurScene';

const INITIAL_STRENGTH = 40;

function BlurEditor({ photo, matte }: SubjectEditorProps): ReactElement {
  const { t } = useTranslation('smart');
  const selection = useSelection(matte);
  const [strength, setStrength] = useState(INITIAL_STRENGTH);
  const inputScene = useMemo(
    () => createImageScene(photo, selection.scene.size),
    [photo, selection.scene.size],
  );
  const createScene = useCallback<ExportSceneFactory>(
    (image, _input, { device }) => createBlurExportScene(device, image, selection.scene, strength),
    [selection.scene, strength],
  );
  const sceneJob = useSceneJob(selection.isUnmarked ? null : createScene, 'blurred');
  const { isFlattened } = sceneJob;
  const scene = useMemo(() => {
    const blurredScene = createBlurPreviewScene(photo, selection.scene, strength);
    return isFlattened ? flattenScene(blurredScene) : blurredScene;
  }, [photo, selection.scene, strength, isFlattened]);

  return (
    <SubjectToolLayout
      photo={photo}
      selection={selection}
      sceneJob={sceneJob}
      resultPreview={<ScenePreview scene={scene} beforeScene={inputScene} />}
    >
      <Card>
        <SliderField
          label={t('blur.strength')}
          testID="blur-strength"
          minimum={1}
          maximum={MAX_STRENGTH}
          value={strength}
          onChange={setStrength}
        />
      </Card>
    </SubjectToolLayout>
  );
}

export function BlurBackgroundEditor(): ReactElement {
  return <SubjectDetection Editor={BlurEditor} />;
}
