import { createPhotoBytes } from '@test/support/imageFixtures';
import { createQrBytes } from '@test/support/qrFixtures';
import { openTool, pressControl } from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

describe('Read QR Code', () => {
  it('copies the unescaped password of a Wi-Fi code', async () => {
    const bytes = await createQrBytes(String.raw`WIFI:T:WPA;S:Home;P:a\;b\\c\,d\:\"e;;`);
    const device = await openTool('decode-qr', [{ name: 'code.png', bytes }]);

    await pressControl('copy-password');

    await waitFor(() => expect(device.system.clipboardText).toBe(String.raw`a;b\c,d:"e`));
  });

  it('shows a link as text, and says that nothing was opened', async () => {
    await openTool('decode-qr', [{ name: 'code.png', bytes: await createQrBytes('https://example.com') }]);

    expect(await screen.findByTestId('field-url')).toHaveTextContent('https://example.com');
    expect(screen.getByText(/Nothing was opened/)).toBeOnTheScreen();
  });

  it('shows Shift JIS text, and says that its encoding is uncertain', async () => {
    await openTool('decode-qr', [{ name: 'code.png', bytes: await createQrBytes([0x93, 0x8c, 0x8b, 0x9e]) }]);

    expect(await screen.findByTestId('field-text')).toHaveTextContent('東京');
    expect(screen.getByTestId('encoding-note')).toBeOnTheScreen();
  });

  it('offers another photo when there is no code', async () => {
    const bytes = await createPhotoBytes({ width: 80, height: 60, format: 'jpeg' });
    await openTool('decode-qr', [{ name: 'photo.jpg', bytes }]);

    expect(await screen.findByTestId('qr-not-found')).toHaveTextContent(/No QR code found/);
    await pressControl('choose-another-photo');
    expect(await screen.findByTestId('pick-files')).toBeOnTheScreen();
  });
});
