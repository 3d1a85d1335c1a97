import { subjectSegmenterModule } from '@modules/subject-segmenter/SubjectSegmenterModule';
import type { SubjectSegmenter } from '@/domain/device/recognition';
import { runAbortable } from './abortableCalls';
import { callNative } from './nativeErrors';

export const subjectSegmenter: SubjectSegmenter = {
  findsPeopleOnly: subjectSegmenterModule.findsPeopleOnly,

  segmentSubject: (uri, signal) =>
    callNative('unexpected', () => runAbortable(() => subjectSegmenterModule.segmentSubject(uri), signal)),
};
