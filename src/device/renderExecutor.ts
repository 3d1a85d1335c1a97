import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import type { RenderExecutor } from '@/domain/device/imageCodec';

/** Tasks run one after another, on a thread of their own. */
export function createRenderExecutor(): RenderExecutor {
  const runtime = createWorkletRuntime({ name: 'render' });
  return { run: (task, ...taskArguments) => runOnRuntimeAsync(runtime, task, ...taskArguments) };
}
