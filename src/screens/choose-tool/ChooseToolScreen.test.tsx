import { existsSync } from 'node:fs';

import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import { writeExternalFiles, type NamedBytes } from '@test/device/fakeExchange';
import { toPath } from '@test/device/nodeFileStore';
import { createPhotoBytes } from '@test/support/imageFixtures';
import {
  countRecords,
  openTool,
  pickFiles,
  pressControl,
  renderApp,
  saveOutput,
  waitForOutput,
} from '@test/support/renderApp';
import { createVideoBytes } from '@test/support/videoFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import sharp from 'sharp';

import { redirectSystemPath } from './incomingShare';

const SHARE_LINK = 'pixtuck://expo-sharing';
const TEXT_FILE = { name: 'notes.jpg', bytes: new TextEncoder().encode('not an image') };

const linkSpy = jest.spyOn(Linking, 'addEventListener');

beforeEach(() => linkSpy.mockClear());

async function createPhoto(name = 'photo.png', format: 'png' | 'gif' = 'png'): Promise<NamedBytes> {
  return { name, bytes: await createPhotoBytes({ width: 64, height: 48, format }) };
}

async function listToolIds(): Promise<string[]> {
  await screen.findByTestId('matching-tools');
  return screen.getAllByTestId(/^tool-card-/).map((card) => card.props.testID.replace('tool-card-', ''));
}

async function startWithFiles(files: NamedBytes[]): Promise<TestDevice> {
  const device = await renderApp();
  await pressControl('start-with-photo');
  await pickFiles(device, files);
  return device;
}

async function launchWithShare(files: NamedBytes[]): Promise<{ device: TestDevice; copyPaths: string[] }> {
  const device = await createTestDevice();
  device.incomingShare.sharedFiles = writeExternalFiles(files);
  const copyPaths = device.incomingShare.sharedFiles.map(({ uri }) => toPath(uri));
  await renderApp(SHARE_LINK, device);
  return { device, copyPaths };
}

function shareIntoRunningApp(device: TestDevice, files: NamedBytes[]): void {
  device.incomingShare.sharedFiles = writeExternalFiles(files);
  for (const [, listener] of linkSpy.mock.calls) listener({ url: SHARE_LINK });
}

describe('Start with a photo', () => {
  it.each<[string, () => Promise<NamedBytes>[], string[], string[]]>([
    [
      'one PNG',
      () => [createPhoto()],
      ['png-to-jpg', 'crop'],
      ['heic-to-jpg', 'gif-to-mp4', 'trim-video', 'qr-code'],
    ],
    ['two photos', () => [createPhoto(), createPhoto()], ['convert', 'collage'], ['crop']],
    ['a GIF', () => [createPhoto('loop.gif', 'gif')], ['gif-to-mp4', 'convert'], ['trim-video']],
    [
      'a video',
      () => [Promise.resolve({ name: 'clip.mp4', bytes: createVideoBytes() })],
      ['compress-video'],
      ['convert'],
    ],
  ])('lists only the tools that accept %s', async (_name, createFiles, expectedIds, excludedIds) => {
    await startWithFiles(await Promise.all(createFiles()));

    const toolIds = await listToolIds();

    expect(toolIds).toEqual(expect.arrayContaining(expectedIds));
    expect(toolIds.filter((toolId) => excludedIds.includes(toolId))).toEqual([]);
  });

  it('opens the chosen tool on the photo, without a second pick', async () => {
    const device = await startWithFiles([await createPhoto()]);
    await listToolIds();

    await pressControl('tool-card-png-to-jpg');

    expect(await sharp((await saveOutput(device)).bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 64,
    });
  });

  it('explains that two videos cannot be opened together', async () => {
    await startWithFiles(Array(2).fill({ name: 'clip.mp4', bytes: createVideoBytes() }));

    expect(await screen.findByText('Choose photos, or one video on its own')).toBeOnTheScreen();
  });

  it('names a skipped file', async () => {
    await startWithFiles([await createPhoto(), TEXT_FILE]);

    expect(await screen.findByTestId('skipped-files')).toHaveTextContent(/notes\.jpg/);
  });

  it.each(['change-media', 'go-back'])('deletes its copies on %s', async (testId) => {
    const device = await startWithFiles([await createPhoto()]);
    await listToolIds();

    await pressControl(testId);

    await waitFor(() => expect(device.files.listAllFiles()).toEqual([]));
  });

  it('asks for a photo when a link names an unknown handoff', async () => {
    await renderApp('/choose-tool?handoff=unknown');

    expect(await screen.findByTestId('pick-files')).toBeOnTheScreen();
  });
});

describe('Continue in another tool', () => {
  it('passes on a result without saving it', async () => {
    const device = await openTool('png-to-jpg', [await createPhoto()]);
    await waitForOutput();

    await pressControl('open-menu');
    await pressControl('continue-in-tool');

    expect(await listToolIds()).toContain('jpg-to-png');
    expect(await countRecords(device)).toBe(0);
  });
});

describe('an incoming share', () => {
  it('opens at a cold start', async () => {
    await launchWithShare([await createPhoto('shared.png')]);

    expect(await screen.findByTestId('chosen-media')).toHaveTextContent(/shared\.png/);
  });

  it('opens in the running app', async () => {
    const device = await renderApp('/settings');

    shareIntoRunningApp(device, [await createPhoto('shared.png')]);

    expect(await screen.findByTestId('chosen-media')).toHaveTextContent(/shared\.png/);
  });

  it('replaces the previous share in an open chooser', async () => {
    const { device } = await launchWithShare([await createPhoto('first.png')]);
    await screen.findByText('first.png');

    shareIntoRunningApp(device, [await createPhoto('second.png')]);

    expect(await screen.findByText('second.png')).toBeOnTheScreen();
  });

  it('keeps an open tool and its result beneath the chooser', async () => {
    const device = await startWithFiles([await createPhoto('first.png')]);
    await listToolIds();
    await pressControl('tool-card-png-to-jpg');
    await waitForOutput();

    shareIntoRunningApp(device, [await createPhoto('second.png')]);
    await screen.findByText('second.png');
    await pressControl('go-back');

    expect((await saveOutput(device)).name).toMatch(/^first/);
  });

  it('deletes the system’s copies after importing them', async () => {
    const { copyPaths } = await launchWithShare([await createPhoto()]);

    await screen.findByTestId('chosen-media');

    expect(copyPaths.filter(existsSync)).toEqual([]);
  });

  it('deletes the system’s copies when the import fails', async () => {
    const { copyPaths } = await launchWithShare([TEXT_FILE]);

    await screen.findByTestId('error-message');

    expect(copyPaths.filter(existsSync)).toEqual([]);
  });

  it('states the limit when 21 photos are shared', async () => {
    await launchWithShare(Array(21).fill(await createPhoto()));

    expect(await screen.findByTestId('error-message')).toHaveTextContent(/21.*20/);
  });

  it.each(['pixtuck://tool/convert', 'pixtuck://expo-sharing-help', '/library'])(
    'leaves the link %s unchanged',
    (path) => {
      expect(redirectSystemPath({ path, initial: false })).toBe(path);
    },
  );
});
