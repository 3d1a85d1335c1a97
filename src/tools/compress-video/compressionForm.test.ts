import { BUILT_IN_PRESETS } from '@/domain/presets';

import { applyParams, DEFAULT_FORM, getFormParams } from './compressionForm';

it.each(['messaging', 'mail'] as const)('the %s tile equals its built-in preset', (mode) => {
  const preset = BUILT_IN_PRESETS.find(({ id }) => id === `video-${mode}`);
  expect(getFormParams({ ...DEFAULT_FORM, mode })).toEqual(preset?.params);
});

it.each([
  { kind: 'size', megabytes: 7.5 },
  { kind: 'bitrate', kilobitsPerSecond: 900 },
] as const)('restores a saved preset that limits the $kind', (limit) => {
  const params = { maxShortSide: 1080, limit, keepsAudio: false };
  expect(getFormParams(applyParams(DEFAULT_FORM, params))).toEqual(params);
});
