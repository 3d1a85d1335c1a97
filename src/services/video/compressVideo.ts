import { AppError, throwIfAborted, toAppError } from '@/domain/errors';
import { BYTES_PER_MB } from '@/domain/limits';
import type { VideoInput } from '@/domain/media';
import type { EncodeSettings } from '@/domain/video/encodeSettings';
import {
  planCompression,
  type CompressionOptions,
  type CompressionPlan,
} from '@/domain/video/planCompression';
import { planNextPass, type MeasuredPass } from '@/domain/video/planNextPass';
import { readVideoStructure } from '@/formats/video/readVideoStructure';

import { withFile } from '../withFile';
import { copyVideo } from './copyVideo';
import { transcodeVideo } from './transcodeVideo';
import { limitProgress, type CreateOutputUri, type VideoJobContext, type VideoOutputFile } from './videoJob';

/** Pass N fills the progress from entry N to entry N + 1. Most jobs end after the first pass. */
const PASS_PROGRESS_BOUNDS = [0, 0.85, 0.96, 0.99];

export interface CompressionDetails {
  /** Re-encoding was needless or gave no smaller file, so the output has the input's own picture. */
  isAlreadySmall: boolean;
  passCount: number;
}

interface CompressionJob {
  context: VideoJobContext;
  input: VideoInput;
  plan: CompressionPlan;
  createOutputUri: CreateOutputUri;
}

interface Pass extends MeasuredPass {
  output: VideoOutputFile;
}

async function runPass(job: CompressionJob, settings: EncodeSettings, passIndex: number): Promise<Pass> {
  const context = limitProgress(job.context, ...PASS_PROGRESS_BOUNDS.slice(passIndex, passIndex + 2));
  const output = await transcodeVideo(context, job.input, settings, job.createOutputUri);
  return withFile(context.files, output.uri, 'read', (handle) => ({
    output,
    settings,
    byteCount: handle.getSize(),
    videoBitrate: readVideoStructure(handle).videoBitrate,
  }));
}

/** Returns the largest pass that is within the limit and smaller than the input, and deletes the others. */
async function runPasses(job: CompressionJob): Promise<{ bestPass: Pass | null; passCount: number }> {
  const { context, input, plan } = job;
  const maxByteCount = Math.min(plan.maxByteCount ?? Infinity, input.byteCount - 1);
  const passes: Pass[] = [];
  let bestPass: Pass | null = null;
  try {
    for (let settings = plan.settings; settings; settings = planNextPass(plan, passes)) {
      const pass = await runPass(job, settings, passes.length);
      passes.push(pass);
      const isBest: boolean = pass.byteCount <= maxByteCount && pass.byteCount > (bestPass?.byteCount ?? 0);
      const discardedPass = isBest ? bestPass : pass;
      if (isBest) bestPass = pass;
      if (discardedPass) await context.files.deletePath(discardedPass.output.uri);
      throwIfAborted(context.signal);
    }
  } catch (error) {
    // A pass that was only meant to raise the quality may fail without failing the job.
    const isStopped = ['cancelled', 'interrupted'].includes(toAppError(error).code);
    if (bestPass && isStopped) await context.files.deletePath(bestPass.output.uri);
    if (!bestPass || isStopped) throw error;
  }
  return { bestPass, passCount: passes.length };
}

/**
 * Runs Compress Video in at most 3 passes. The output is within the limit and never larger than the
 * input; `planCompression` tells beforehand what to expect. Progress only rises, and ends at 1.
 * Throws `video-too-long`, `video-over-limit` (value `limit`, in MB) and the codes of
 * `transcodeVideo`, and then leaves no file.
 */
export async function compressVideo(
  context: VideoJobContext,
  input: VideoInput,
  options: CompressionOptions,
  createOutputUri: CreateOutputUri,
): Promise<VideoOutputFile<CompressionDetails>> {
  const plan = planCompression(input, options);
  const { bestPass, passCount } = await runPasses({ context, input, plan, createOutputUri });
  const maxByteCount = plan.maxByteCount ?? undefined;
  if (!bestPass && maxByteCount !== undefined && input.byteCount > maxByteCount) {
    throw new AppError('video-over-limit', `${passCount} passes exceeded ${maxByteCount} bytes`, {
      limit: maxByteCount / BYTES_PER_MB,
    });
  }

  const output =
    bestPass?.output ??
    (await copyVideo(
      limitProgress(context, PASS_PROGRESS_BOUNDS[passCount]),
      input,
      options,
      createOutputUri,
    ));
  context.reportProgress(1);
  return { ...output, maxByteCount, details: { isAlreadySmall: !bestPass, passCount } };
}
