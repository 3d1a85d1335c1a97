import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Asset } from 'expo-asset';

import type { DrawingFont, FontReader } from '@/domain/device/imageCodec';

import { fileStore } from './fileStore';

const FONT_ASSETS: Record<DrawingFont, number> = {
  sans: Inter_700Bold,
  display: Anton_400Regular,
  mono: JetBrainsMono_400Regular,
};

export const fontReader: FontReader = {
  readFont: (font) => fileStore.readBytes(Asset.fromModule(FONT_ASSETS[font]).uri),
};
