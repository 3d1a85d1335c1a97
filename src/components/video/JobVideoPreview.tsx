import type { ReactElement, ReactNode } from 'react';

import type { Job } from '@/hooks/useJob';

import { FittedImage, VideoPreview } from './VideoPreview';

interface JobVideoPreviewProps {
  job: Job;
  posterUri: string;
  /** The preview of the input. */
  children: ReactNode;
}

/** Shows the input, then only a poster while the encoder needs the hardware decoder, then the output. */
export function JobVideoPreview({ job, posterUri, children }: JobVideoPreviewProps): ReactElement {
  const [output] = job.outputs;
  if (output) return <VideoPreview key={output.id} uri={output.uri} posterUri={posterUri} />;
  return job.status === 'processing' ? <FittedImage uri={posterUri} /> : <>{children}</>;
}
