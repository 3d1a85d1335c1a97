import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { PreviewPlaceholder } from '@/components/preview/PreviewPlaceholder';
import { ScenePreview } from '@/components/preview/ScenePreview';
import { AppText } from '@/components/ui/AppText';
import { getImageSource, type ImageInput } from '@/domain/media';
import { usePreviewImage } from '@/hooks/useSkiaResources';

import { getPageLayout, type PageOptions } from './pageLayout';
import { createPageScene } from './pageScene';

interface PagePreviewProps extends PageOptions {
  image: ImageInput;
  label: string;
}

export function PagePreview({ image, paper, margin, label }: PagePreviewProps): ReactElement {
  const { value: preview, error } = usePreviewImage(getImageSource(image));
  const scene = useMemo(
    () => preview && createPageScene(preview.image, getPageLayout(preview.source, { paper, margin })),
    [preview, paper, margin],
  );

  if (!scene) return <PreviewPlaceholder hasFailed={error !== null} />;
  return (
    <>
      <View className="flex-1 p-3">
        <ScenePreview scene={scene} />
      </View>
      <View pointerEvents="none" className="absolute left-2 top-2 rounded-lg bg-background px-2 py-1">
        <AppText variant="tab" isTabular>
          {label}
        </AppText>
      </View>
    </>
  );
}
