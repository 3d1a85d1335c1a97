import { createPhotoBytes } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

async function openPhotoInfo() {
  const bytes = await createPhotoBytes({
    width: 64,
    height: 48,
    format: 'jpeg',
    hasGps: true,
    orientation: 6,
  });
  return openTool('view-metadata', [{ name: 'a.png', bytes }]);
}

it('shows the displayed dimensions and the format of the bytes', async () => {
  await openPhotoInfo();
  await screen.findByTestId('tag-group-file');
  expect(screen.getByTestId('photo-summary')).toHaveTextContent(/48 × 64JPG/);
});

it('copies the value of a pressed tag', async () => {
  const copyText = jest.spyOn((await openPhotoInfo()).system, 'copyText');
  await pressControl('tag-group-camera');
  await pressControl('tag-Model');
  await waitFor(() => expect(copyText).toHaveBeenCalledWith('Camera One'));
});

it('copies all tags under their group titles', async () => {
  const copyText = jest.spyOn((await openPhotoInfo()).system, 'copyText');
  await pressControl('copy-all');
  await waitFor(() =>
    expect(copyText).toHaveBeenCalledWith(
      expect.stringMatching(/^File\nName: a.png\n.*\n\nLocation\n.*City: Fixtureville/s),
    ),
  );
});

it('opens Remove EXIF on the same photo', async () => {
  const device = await openPhotoInfo();
  await pressControl('open-remove-exif');
  expect((await saveOutput(device)).name).toBe('photo.jpg');
});
