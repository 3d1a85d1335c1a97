import { createTestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { openTool, pressControl, renderApp, typeText } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

import { TOOL_IDS } from '@/domain/toolIds';
import { addRecentTool, createSettingsStore } from '@/stores/settingsStore';

const listIds = (prefix) =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}`))
    .map((element) => element.props.testID.slice(prefix.length));

it('lists every tool', async () => {
  await renderApp();
  expect(listIds('tool-card-').sort()).toEqual([...TOOL_IDS].sort());
});

it('filters the tools by a synonym', async () => {
  await renderApp();
  await typeText('search-input', 'gps');
  expect(listIds('tool-card-')).toContain('remove-exif');
  expect(listIds('tool-card-')).not.toContain('collage');
});

it('says when no tool matches', async () => {
  await renderApp();
  await typeText('search-input', 'xylophone');
  expect(screen.getByText('No tools for “xylophone”')).toBeOnTheScreen();
});

it('shows the last 5 tools, newest first and each once', async () => {
  const device = await createTestDevice();
  const settings = createSettingsStore(device.keyValueStore);
  for (const toolId of ['crop', 'flip', 'meme', 'rotate', 'resize', 'flip', 'invert'])
    addRecentTool(settings, toolId);
  await renderApp('/', device);
  expect(listIds('recent-tool-')).toEqual(['invert', 'flip', 'resize', 'rotate', 'meme']);
});

it('adds a tool to Recent once it has had input', async () => {
  await openTool('jpg-to-png', [
    { name: 'a', bytes: await createPhotoBytes({ width: 8, height: 8, format: 'jpeg' }) },
  ]);
  await pressControl('go-back');
  expect(await screen.findByTestId('recent-tool-jpg-to-png')).toBeOnTheScreen();
});
