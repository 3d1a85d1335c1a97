import { textRecognizerModule } from '@modules/text-recognizer/TextRecognizerModule';
import type { TextRecognizer } from '@/domain/device/recognition';
import { runAbortable } from './abortableCalls';
import { callNative } from './nativeErrors';

export const textRecognizer: TextRecognizer = {
  scripts: textRecognizerModule.scripts,

  recognizeText: (uri, script, signal) =>
    callNative('unexpected', () =>
      runAbortable(() => textRecognizerModule.recognizeText(uri, script), signal),
    ),
};
