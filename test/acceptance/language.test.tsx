import { createTestDevice } from '@test/device/createTestDevice';
import { createMigratedDevice, storeRecord } from '@test/support/libraryFixtures';
import { pressControl, renderApp } from '@test/support/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { TOOL_IDS } from '@/domain/toolIds';
import spanishTools from '@/i18n/locales/es/tools.json';

it('acceptance check 11: choosing the second of 9 languages switches every tool name without a restart', async () => {
  await renderApp();

  await pressControl('tab-settings');
  await pressControl('language');
  const languageOptions = await screen.findAllByTestId(/^language-(?!system)/);
  expect(languageOptions).toHaveLength(9);
  fireEvent.press(languageOptions[1]!);
  await pressControl('tab-home');

  await screen.findByText(spanishTools['target-size'].name);
  for (const toolId of TOOL_IDS) {
    expect(
      within(screen.getByTestId(`tool-card-${toolId}`)).getByText(spanishTools[toolId].name),
    ).toBeOnTheScreen();
  }
});

it('follows the language of the device by default', async () => {
  const device = await createTestDevice();
  device.system.languageTags = ['de-AT'];

  await renderApp('/settings', device);

  expect(screen.getByTestId('language')).toHaveTextContent(/SpracheWie das Handy/);
});

it('keeps a chosen language when the language of the device changes', async () => {
  const device = await renderApp('/settings');
  await pressControl('language');
  await pressControl('language-ja');

  device.system.languageTags = ['fr-FR'];
  device.system.setForeground(true);

  expect(await screen.findByText('履歴を残す')).toBeOnTheScreen();
});

it('formats dates, times and sizes in the language', async () => {
  const device = await createMigratedDevice();
  device.system.languageTags = ['de-DE'];
  await storeRecord(device, { createdAt: new Date(2024, 2, 5, 18, 20).getTime(), bytes: 1_500_000 });

  await renderApp('/library', device);

  await screen.findByTestId('output-row');
  expect(screen.getByTestId('output-list')).toHaveTextContent(/5\. März 2024.*1,5\sMB.*18:20/);
});
