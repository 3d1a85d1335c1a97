import fc from 'fast-check';

import { buildPayload, MAX_PAYLOAD_BYTE_COUNT } from './buildPayload';
import { EMPTY_QR_FORM, type QrForm } from './content';
import { parsePayload } from './parsePayload';

function getPayload(form: Partial<QrForm>): string {
  const result = buildPayload({ ...EMPTY_QR_FORM, ...form });
  if (result.status !== 'ready') throw new Error(`The payload status is ${result.status}`);
  return result.payload;
}

function listFields(payload: string): string[][] {
  return parsePayload(payload).fields.map(({ name, value }) => [name, value]);
}

describe('buildPayload', () => {
  it('escapes backslash, semicolon, comma, colon and quote in a Wi-Fi password', () => {
    expect(getPayload({ kind: 'wifi', ssid: 'Home', password: String.raw`a;b\c,d:"e` })).toBe(
      String.raw`WIFI:T:WPA;S:Home;P:a\;b\\c\,d\:\"e;;`,
    );
  });

  it('omits a typed password when the network has none', () => {
    expect(
      getPayload({ kind: 'wifi', ssid: 'Cafe', password: 'secret', security: 'nopass', isHidden: true }),
    ).toBe('WIFI:T:nopass;S:Cafe;H:true;;');
  });

  it('keeps a line break in a contact field from starting a vCard property', () => {
    expect(getPayload({ kind: 'contact', organization: 'A; B\nTEL:1' })).toContain(
      String.raw`ORG:A\; B\nTEL:1`,
    );
  });

  it.each<[Partial<QrForm>, object]>([
    [{ kind: 'text', text: ' \n' }, { status: 'incomplete' }],
    [{ kind: 'wifi', ssid: 'Home' }, { status: 'incomplete' }],
    [{ kind: 'contact', phone: '123' }, { status: 'incomplete' }],
    [
      { kind: 'url', url: 'two words' },
      { status: 'invalid', field: 'url' },
    ],
    [
      { kind: 'wifi', ssid: '家'.repeat(11) },
      { status: 'invalid', field: 'ssid' },
    ],
    [
      { kind: 'contact', email: 'name' },
      { status: 'invalid', field: 'email' },
    ],
    [
      { kind: 'contact', website: 'name' },
      { status: 'invalid', field: 'website' },
    ],
  ])('reports %j as %j', (form, expectedResult) => {
    expect(buildPayload({ ...EMPTY_QR_FORM, ...form })).toEqual(expectedResult);
  });

  it('measures the length limit in bytes', () => {
    expect(
      buildPayload({ ...EMPTY_QR_FORM, kind: 'text', text: 'é'.repeat(MAX_PAYLOAD_BYTE_COUNT) }),
    ).toEqual({
      status: 'too-long',
      excessFraction: 0.5,
    });
  });
});

describe('parsePayload', () => {
  const fieldText = fc.string({ unit: fc.constantFrom(...'\\;,:"=nSé日'), minLength: 1, maxLength: 10 });

  it('returns the network name and password that were built', () => {
    fc.assert(
      fc.property(fieldText, fieldText, (ssid, password) => {
        expect(listFields(getPayload({ kind: 'wifi', ssid, password }))).toEqual([
          ['ssid', ssid],
          ['password', password],
          ['security', 'WPA'],
        ]);
      }),
      { seed: 1 },
    );
  });

  it('returns the contact that was built', () => {
    fc.assert(
      fc.property(fieldText, fieldText, (givenName, organization) => {
        expect(listFields(getPayload({ kind: 'contact', givenName, organization }))).toEqual([
          ['fullName', givenName],
          ['organization', organization],
        ]);
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['a quoted network name', 'WIFI:S:"ABCD";T:nopass;P:;;', [['ssid', 'ABCD']]],
    [
      'an unescaped colon',
      'wifi:P:a:b;S:Home;;',
      [
        ['ssid', 'Home'],
        ['password', 'a:b'],
      ],
    ],
    [
      'a MECARD',
      'MECARD:N:Family,Given;TEL:1;TEL:2;;',
      [
        ['fullName', 'Given Family'],
        ['phone', '1'],
        ['phone', '2'],
      ],
    ],
    [
      'a vCard with groups, parameters and a folded line',
      'BEGIN:VCARD\nN:Family;Given\nitem1.TEL;TYPE=CELL:+1 555\nADR:;;1 Main\n  St;Town;;;\nEND:VCARD',
      [
        ['fullName', 'Given Family'],
        ['phone', '+1 555'],
        ['address', '1 Main St, Town'],
      ],
    ],
    [
      'quoted-printable text',
      'BEGIN:VCARD\nFN;ENCODING=QUOTED-PRINTABLE:Caf=C3=\n=A9\nEND:VCARD',
      [['fullName', 'Café']],
    ],
    ['a link', 'HTTPS://EXAMPLE.COM\n', [['url', 'HTTPS://EXAMPLE.COM']]],
    ['a prefix without fields as text', 'WIFI: ask at the desk', [['text', 'WIFI: ask at the desk']]],
  ])('reads %s', (_description, payload, expectedFields) => {
    expect(listFields(payload)).toEqual(expectedFields);
  });
});
