import { Paths } from 'expo-file-system';
import { AppError } from '@/domain/errors';
import { toDeviceError } from './nativeErrors';

afterEach(() => jest.restoreAllMocks());

it.each([
  'write failed: ENOSPC (No space left on device)',
  'Error Domain=NSCocoaErrorDomain Code=640',
  'Error code 13: database or disk is full',
])('reads "%s" as a full disk', (message) => {
  expect(toDeviceError(new Error(message), 'unexpected').code).toBe('not-enough-space');
});

it('uses the fallback code for another failure', () => {
  expect(toDeviceError(new Error('Permission denied'), 'save-failed').code).toBe('save-failed');
});

it('keeps an AppError', () => {
  const error = new AppError('cancelled', 'The signal was aborted');
  expect(toDeviceError(error, 'save-failed')).toBe(error);
});

it.each([
  ['save-failed', 'not-enough-space'],
  ['file-damaged', 'file-damaged'],
] as const)('turns a localized %s failure on an almost full disk into %s', (fallbackCode, expected) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1_000);
  expect(toDeviceError(new Error('Das Volume ist voll.'), fallbackCode).code).toBe(expected);
});
