import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Asset } from 'expo-asset';
import type { DrawingFont, FontReader } from '@/domain/device/imageCodec';
import { AppError } from '@/domain/errors';
import { fileStore } from './fileStore';
import { callNative } from './nativeErrors';

const FONT_ASSET_IDS: Record<DrawingFont, number> = {
  sans: Inter_700Bold,
  display: Anton_400Regular,
  mono: JetBrainsMono_400Regular,
};

export const fontReader: FontReader = {
  async readFont(font) {
    // In a release build this resolves a file inside the app's package.
    const [asset] = await callNative('unexpected', () => Asset.loadAsync(FONT_ASSET_IDS[font]));
    if (!asset?.localUri) throw new AppError('unexpected', `The asset of font "${font}" has no localUri`);
    return fileStore.readBytes(asset.localUri);
  },
};
