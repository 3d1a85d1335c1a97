import { countRecords, isControlEnabled, pressControl } from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { createWatchedDevice, holdJobs } from './leakCheck';
import { exportingTools, openCatalogTool, runUntil } from './toolCases';

async function startHeldJob(tool) {
  const { device, expectNoLeak } = await createWatchedDevice();
  const hold = holdJobs(device);
  await openCatalogTool(tool, device);
  await runUntil(['cancel-job']);
  await waitFor(() => expect(hold.isReached).toBe(true));
  return { device, expectNoLeak, hold };
}

describe.each(exportingTools)('$id', (tool) => {
  it('leaves no output after Cancel', async () => {
    const { device, expectNoLeak, hold } = await startHeldJob(tool);
    await pressControl('cancel-job');
    await pressControl('confirm-cancel');
    await screen.findByTestId('job-cancelled');
    hold.release();

    await waitFor(() =>
      expect(device.files.listAllFiles().filter((path) => path.includes('/jobs/'))).toEqual([]),
    );
    expect(isControlEnabled('save-to-files')).toBe(false);
    await expectNoLeak();
  });

  it('leaves nothing behind when the user leaves mid-job', async () => {
    const { device, expectNoLeak, hold } = await startHeldJob(tool);
    const leakCheck = expectNoLeak();
    setTimeout(hold.release, 50);
    await leakCheck;
    expect(await countRecords(device)).toBe(0);
  });
});
