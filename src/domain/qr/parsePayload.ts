import type { QrContent, QrField } from './content';

type FieldNames = ReadonlyMap<string, QrField['name']>;

/** An upper-case key, and its value with the escapes still in it. */
type Property = [key: string, escapedValue: string];

const WIFI_FIELD_NAMES: FieldNames = new Map([
  ['S', 'ssid'],
  ['P', 'password'],
  ['T', 'security'],
]);

/** vCard and MECARD share these keys. */
const CONTACT_FIELD_NAMES: FieldNames = new Map([
  ['FN', 'fullName'],
  ['N', 'fullName'],
  ['ORG', 'organization'],
  ['TITLE', 'jobTitle'],
  ['TEL', 'phone'],
  ['EMAIL', 'email'],
  ['URL', 'website'],
  ['ADR', 'address'],
  ['NOTE', 'note'],
]);

/** Splits at each `separator` that no backslash escapes, and drops the empty parts. */
function splitEscapedText(text: string, separator: ';' | ','): string[] {
  return text.match(new RegExp(`(?:\\\\[^]|[^${separator}])+`, 'g')) ?? [];
}

function selectFields(
  properties: Property[],
  fieldNames: FieldNames,
  decodeValue: (escapedValue: string, key: string) => string,
): QrField[] {
  return [...fieldNames]
    .flatMap(([fieldKey, name]) =>
      properties
        .filter(([key]) => key === fieldKey)
        .map(([key, value]) => ({ name, value: decodeValue(value, key) })),
    )
    .filter(({ value }) => value !== '');
}

/** Reads the `KEY:value;` list after the prefix of a Wi-Fi or MECARD payload. */
function readMeCardProperties(payload: string): Property[] {
  return splitEscapedText(payload.slice(payload.indexOf(':') + 1), ';').map((entry) => {
    const [key = '', ...valueParts] = entry.split(':');
    return [key.trim().toUpperCase(), valueParts.join(':')];
  });
}

/** A backslash before any other character is literal: some generators escape nothing. */
function unescapeMeCardValue(value: string): string {
  return value.replace(/\\([\\;,:"])/g, '$1');
}

function parseWifiFields(payload: string): QrField[] {
  const properties = readMeCardProperties(payload).filter(
    ([key, value]) => key !== 'T' || value !== 'nopass',
  );
  // Unescaped quotes only mark a value as text instead of hexadecimal.
  return selectFields(properties, WIFI_FIELD_NAMES, (value) =>
    unescapeMeCardValue(value.replace(/^"(.*)"$/, '$1')),
  );
}

function parseMeCardFields(payload: string): QrField[] {
  return selectFields(readMeCardProperties(payload), CONTACT_FIELD_NAMES, (value, key) =>
    unescapeMeCardValue(key === 'N' ? splitEscapedText(value, ',').reverse().join(' ') : value),
  );
}

function decodeQuotedPrintable(value: string): string {
  return value.replace(/(=[\da-f]{2})+/gi, (escapes) => {
    const bytes = escapes.split('=').slice(1);
    return new TextDecoder().decode(Uint8Array.from(bytes, (digits) => Number.parseInt(digits, 16)));
  });
}

function readVCardProperties(payload: string): Property[] {
  const unfoldedText = payload.replace(/\r?\n[ \t]|=\r?\n(?==)/g, '');
  return unfoldedText.split(/\r?\n/).map((line) => {
    const [, key = '', parameters = '', value = ''] = /^(?:\w+\.)?([\w-]+)([^:]*):([^]*)$/.exec(line) ?? [];
    return [key.toUpperCase(), /quoted-printable/i.test(parameters) ? decodeQuotedPrintable(value) : value];
  });
}

function decodeVCardValue(value: string, key: string): string {
  let text = value;
  if (key === 'N') text = splitEscapedText(value, ';').slice(0, 2).reverse().join(' ');
  if (key === 'ADR' || key === 'ORG') text = splitEscapedText(value, ';').join(', ');
  if (key === 'TEL') text = value.replace(/^tel:/i, '');
  return text.replace(/\\([\\;,:nN])/g, (_escape, character: string) =>
    /n/i.test(character) ? '\n' : character,
  );
}

function parseVCardFields(payload: string): QrField[] {
  const properties = readVCardProperties(payload);
  const hasFullName = properties.some(([key, value]) => key === 'FN' && value !== '');
  return selectFields(
    properties.filter(([key]) => key !== 'N' || !hasFullName),
    CONTACT_FIELD_NAMES,
    decodeVCardValue,
  );
}

function parseStructuredPayload(payload: string): QrContent | null {
  if (/^WIFI:/i.test(payload)) return { kind: 'wifi', fields: parseWifiFields(payload) };
  if (/^MECARD:/i.test(payload)) return { kind: 'contact', fields: parseMeCardFields(payload) };
  if (/^BEGIN:VCARD/i.test(payload)) return { kind: 'contact', fields: parseVCardFields(payload) };
  if (/^(https?:\/\/|www\.)\S+$/i.test(payload))
    return { kind: 'url', fields: [{ name: 'url', value: payload }] };
  return null;
}

/** Splits a decoded payload into fields. Anything that is not a URL, a network or a contact is text. */
export function parsePayload(payload: string): QrContent {
  const content = parseStructuredPayload(payload.trim());
  return content?.fields.length ? content : { kind: 'text', fields: [{ name: 'text', value: payload }] };
}
