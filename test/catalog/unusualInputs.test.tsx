import { pickFiles, renderApp, saveOutputs } from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { createWatchedDevice } from './leakCheck';
import {
  createToolInputs,
  inputTools,
  isExportingTool,
  openCatalogTool,
  readErrorText,
  runUntil,
} from './toolCases';

/** The messages that name no cause. */
const VAGUE_MESSAGES = /Something went wrong|could not be created/;

describe.each(inputTools)('$id', (tool) => {
  it('refuses a truncated input by name', async () => {
    const { device, expectNoLeak } = await createWatchedDevice();
    const files = await createToolInputs(tool);
    await renderApp(`/tool/${tool.id}`, device);
    await pickFiles(
      device,
      files.map(({ name, bytes }) => ({ name, bytes: bytes.subarray(0, Math.floor(bytes.length * 0.7)) })),
    );

    await screen.findByTestId('error-message');
    expect(readErrorText()).toContain('This file is incomplete');
    await expectNoLeak();
  });

  it.each([
    { width: 1, height: 1 },
    { width: 12_000, height: 6 },
  ])('ends in a result or a clear message for $width × $height pixels', async (size) => {
    const { device, expectNoLeak } = await createWatchedDevice();
    await openCatalogTool(tool, device, size);

    if (!isExportingTool(tool)) {
      await waitFor(() => expect(screen.queryAllByTestId('preview-placeholder')).toHaveLength(0));
      expect(screen.queryByTestId('recovery-screen')).toBeNull();
    } else if ((await runUntil(['save-to-files', 'error-message'])) === 'error-message') {
      expect(readErrorText()).not.toMatch(VAGUE_MESSAGES);
    } else {
      expect((await saveOutputs(device))[0].bytes.length).toBeGreaterThan(0);
    }
    await expectNoLeak();
  });
});
