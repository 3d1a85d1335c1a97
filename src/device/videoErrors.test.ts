import { toVideoError } from './videoErrors';

function createNativeError(code: string, message = 'The call failed'): Error {
  return Object.assign(new Error(message), { code });
}

describe('toVideoError', () => {
  it.each([
    ['ERR_INTERRUPTED', 'interrupted'],
    ['ERR_UNSUPPORTED_CODEC', 'unsupported-codec'],
    ['ERR_ARGUMENT_CAST', 'encode-failed'],
  ])('converts %s to %s', (nativeCode, expectedCode) => {
    expect(toVideoError(createNativeError(nativeCode), 'encode-failed').code).toBe(expectedCode);
  });

  it.each([
    'Error Domain=AVFoundationErrorDomain Code=-11807 "Disk Full"',
    'ExportException: Muxer error, caused by java.io.IOException: No space left on device',
  ])('reports a full disk, also in the background, for: %s', (message) => {
    const error = createNativeError('ERR_INTERRUPTED', message);

    expect(toVideoError(error, 'encode-failed').code).toBe('not-enough-space');
  });
});
