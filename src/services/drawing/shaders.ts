import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

const compiledShaders = new Map<string, SkRuntimeEffect>();

/** Compiles SkSL `source` on its first use. */
export function compileShader(source: string): SkRuntimeEffect {
  const effect = compiledShaders.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`SkSL source does not compile: ${source}`);
  compiledShaders.set(source, effect);
  return effect;
}
