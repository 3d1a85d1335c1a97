import { createMultiFrameBytes, insertGifComment } from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { isControlEnabled, openTool, pressControl, typeText } from '@test/support/renderApp';
import { createVideoBytes } from '@test/support/videoFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import { TOOL_CATALOG } from '@/tools/catalog';

/** These show a result on screen and write no file. */
const READING_TOOL_IDS = ['recognize-text', 'color-picker', 'decode-qr', 'view-metadata'];

/** What a user must do before the tool has anything to export. */
const FIRST_STEPS = {
  'qr-code': () => typeText('qr-url', 'example.com'),
  meme: () => typeText('top-text', 'Hello'),
  watermark: () => typeText('watermark-text', 'Hello'),
  redact: () => pressControl('add-region'),
};

export const allTools = TOOL_CATALOG.filter((tool) => !tool.isShortcut);
export const inputTools = allTools.filter((tool) => tool.input !== 'none');
export const exportingTools = allTools.filter((tool) => !READING_TOOL_IDS.includes(tool.id));
export const isExportingTool = (tool) => exportingTools.includes(tool);

async function createGifBytes(size) {
  if (size)
    return new Uint8Array(
      await sharp({ create: { ...size, channels: 3, background: 'teal' } })
        .gif()
        .toBuffer(),
    );
  return insertGifComment(await createMultiFrameBytes('gif'), 'Camera One');
}

/** Returns files of the kind that `tool` takes, each with a location or a camera name in its metadata. */
export async function createToolInputs(tool, size) {
  if (tool.input === 'none') return [];
  if (tool.input === 'gif') return [{ name: 'input.gif', bytes: await createGifBytes(size) }];
  if (tool.input === 'video') {
    return [
      {
        name: 'input.mp4',
        bytes: createVideoBytes({ ...size, durationMs: 2000, byteCount: 3_000_000, hasGps: true }),
      },
    ];
  }
  const bytes = await createPhotoBytes({ width: 320, height: 240, ...size, format: 'jpeg', hasGps: true });
  return Array(tool.input === 'image-set' || tool.input === 'any' ? 2 : 1).fill({ name: 'input.jpg', bytes });
}

export const performFirstSteps = (tool) => FIRST_STEPS[tool.id]?.();

/** Opens `tool` with its default options. */
export async function openCatalogTool(tool, device, size) {
  await openTool(tool.id, await createToolInputs(tool, size), device);
  await performFirstSteps(tool);
}

/** Presses Start if the tool waits for it, and returns the first of `testIds` that becomes available. */
export async function runUntil(testIds) {
  const findReachedId = () => testIds.find(isControlEnabled);
  const waitForState = (isReached) =>
    waitFor(() => {
      if (!isReached()) throw new Error(`None of ${testIds.join(', ')} became available`);
    });

  await waitForState(() => findReachedId() || isControlEnabled('start-job'));
  if (!findReachedId()) await pressControl('start-job');
  await waitForState(findReachedId);
  return findReachedId();
}

export const readErrorText = () =>
  screen
    .getByTestId('error-message')
    .findAllByType('Text')
    .map((node) => node.props.children)
    .join(' ');
