import { readQrText } from '@test/support/qrFixtures';
import { layOutPreview, openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

describe('QR Code', () => {
  it('exports a Wi-Fi password with reserved characters', async () => {
    const device = await openTool('qr-code', []);
    await pressControl('qr-kind-wifi');
    await typeText('qr-ssid', 'カフェ');
    await typeText('qr-password', String.raw`a;b\c,d:"e`);
    await layOutPreview();

    expect(await readQrText((await saveOutput(device)).bytes)).toBe(
      String.raw`WIFI:T:WPA;S:カフェ;P:a\;b\\c\,d\:\"e;;`,
    );
  });

  it('exports a contact as a vCard', async () => {
    const device = await openTool('qr-code', []);
    await pressControl('qr-kind-contact');
    await typeText('qr-organization', '東京商店');
    await typeText('qr-website', 'example.com');

    expect(await readQrText((await saveOutput(device)).bytes)).toBe(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:;;;;\r\nFN:東京商店\r\nORG:東京商店\r\nURL:https://example.com\r\nEND:VCARD',
    );
  });

  it('keeps the content out of the file name and the history', async () => {
    const device = await openTool('qr-code', []);
    await typeText('qr-url', 'secret.example.com');

    const { name } = await saveOutput(device);
    const records = await device.database.getAllAsync('SELECT * FROM outputs', []);

    expect(name).toBe('qr-code.png');
    expect(records).toHaveLength(1);
    expect(JSON.stringify(records)).not.toContain('secret');
  });

  it('says by how much content is too long', async () => {
    await openTool('qr-code', []);
    await pressControl('qr-kind-text');
    await typeText('qr-text', 'x'.repeat(4662));

    expect(await screen.findByTestId('error-message')).toHaveTextContent(/Too long.*50%/);
    expect(screen.getByTestId('save-to-files')).toBeDisabled();
  });

  it('refuses colors with too little contrast', async () => {
    await openTool('qr-code', []);
    await typeText('qr-url', 'example.com');
    await pressControl('qr-color-yellow');

    expect(await screen.findByTestId('error-message')).toHaveTextContent(/darker code/);
    expect(screen.getByTestId('save-to-files')).toBeDisabled();
  });

  it('offers to swap a light code on a dark background', async () => {
    const device = await openTool('qr-code', []);
    await typeText('qr-url', 'example.com');
    await pressControl('qr-color-white');
    await pressControl('qr-background-navy');
    await pressControl('correct-colors');

    expect(screen.getByTestId('qr-color-navy')).toBeChecked();
    expect(await readQrText((await saveOutput(device)).bytes)).toBe('https://example.com');
  });

  it('asks before a reset discards typed text', async () => {
    await openTool('qr-code', []);
    await typeText('qr-url', 'example.com');
    await pressControl('open-menu');
    await pressControl('reset-options');

    expect(await screen.findByTestId('confirm-discard')).toBeOnTheScreen();
  });
});
