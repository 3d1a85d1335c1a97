import { countRecords, waitForOutput } from '@test/support/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createWatchedDevice } from './leakCheck';
import { exportingTools, openCatalogTool, readErrorText, runUntil } from './toolCases';

/** Fills the disk from the start of the first job. */
function fillDiskAtJobStart(device) {
  const { createDirectory } = device.files;
  device.files.createDirectory = (uri) => {
    if (uri.includes('/jobs/')) device.files.isDiskFull = true;
    return createDirectory(uri);
  };
}

describe.each(exportingTools)('$id', (tool) => {
  it('saves once after a double tap', async () => {
    const { device, expectNoLeak } = await createWatchedDevice();
    const saveToFiles = jest.spyOn(device.exporter, 'saveToFiles');
    await openCatalogTool(tool, device);
    await runUntil(['save-to-files']);
    const button = screen.getByTestId('save-to-files');
    fireEvent.press(button);
    fireEvent.press(button);
    await waitFor(() => expect(saveToFiles).toHaveBeenCalled());
    await waitForOutput();

    expect(saveToFiles).toHaveBeenCalledTimes(1);
    expect(await countRecords(device)).toBe(device.exporter.files.length);
    await expectNoLeak();
  });

  it('says “Not enough space” when the disk fills during the job', async () => {
    const { device, expectNoLeak } = await createWatchedDevice();
    fillDiskAtJobStart(device);
    await openCatalogTool(tool, device);
    await runUntil(['error-message']);

    expect(readErrorText()).toContain('Not enough space');
    await expectNoLeak();
  });
});
