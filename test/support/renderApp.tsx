import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import type { NamedBytes } from '@test/device/fakeExchange';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import type { ToolId } from '@/domain/toolIds';
import { ServicesProvider } from '@/providers/ServicesProvider';

// The router's test library replaces Reanimated with a mock whose shared values do not persist.
jest.dontMock('react-native-reanimated');

/** Launches the real routes on `device`. Launching again on the same device is a restart of the app. */
export async function renderApp(initialUrl = '/', existingDevice?: TestDevice): Promise<TestDevice> {
  const device = existingDevice ?? (await createTestDevice());
  // Not renderRouter, whose fake timers would stall the real codecs.
  render(
    <ServicesProvider device={device}>
      <ExpoRoot context={getMockContext('./app')} location={initialUrl} />
    </ServicesProvider>,
  );
  await screen.findAllByRole('heading');
  return device;
}

export function isControlEnabled(testId: string): boolean {
  const control = screen.queryByTestId(testId);
  return control !== null && !control.props.accessibilityState?.disabled;
}

/** Polls with a query that does not throw, because a failed `getBy` formats the whole tree. */
async function waitForControl(testId: string): Promise<void> {
  await waitFor(() => {
    if (!isControlEnabled(testId)) throw new Error(`The control ${testId} is absent or disabled`);
  });
}

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(testId: string): Promise<void> {
  await waitForControl(testId);
  fireEvent.press(screen.getByTestId(testId));
}

export async function typeText(testId: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByTestId(testId), text);
}

export async function pickFiles(
  device: TestDevice,
  files: NamedBytes[],
  testId = 'pick-files',
): Promise<void> {
  device.picker.nextFiles = files;
  await pressControl(testId);
}

/** Launches the app on a tool, and waits until its editor shows `files`. */
export async function openTool(
  toolId: ToolId,
  files: NamedBytes[],
  existingDevice?: TestDevice,
): Promise<TestDevice> {
  const device = await renderApp(`/tool/${toolId}`, existingDevice);
  if (files.length > 0) await pickFiles(device, files);
  await screen.findByTestId('open-menu');
  return device;
}

export async function waitForOutput(): Promise<void> {
  await waitForControl('save-to-files');
}

/** Presses Save to Files once the result is current, and returns every file that arrived. */
export async function saveOutputs(device: TestDevice): Promise<NamedBytes[]> {
  const previousCount = device.exporter.files.length;
  await pressControl('save-to-files');
  await waitFor(() => expect(device.exporter.files.length).toBeGreaterThan(previousCount));
  await waitForOutput();
  return device.exporter.files.slice(previousCount);
}

export async function saveOutput(device: TestDevice): Promise<NamedBytes> {
  const files = await saveOutputs(device);
  expect(files).toHaveLength(1);
  return files[0];
}

export async function countRecords(device: TestDevice): Promise<number> {
  return (await device.database.getAllAsync('SELECT id FROM outputs', [])).length;
}

/** Gives the preview a size, so that gestures have coordinates. */
export async function layOutPreview(width = 400, height = 400): Promise<void> {
  fireEvent(await screen.findByTestId('preview-canvas'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}
