import type { QrForm } from './content';
import { parseTypedUrl } from './typedUrl';

/** The byte capacity of version 40 at error correction level M. */
export const MAX_PAYLOAD_BYTE_COUNT = 2331;
const MAX_SSID_BYTE_COUNT = 32;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export type PayloadResult =
  | { status: 'ready'; payload: string }
  | { status: 'incomplete' }
  | { status: 'invalid'; field: 'url' | 'ssid' | 'email' | 'website' }
  /** `excessFraction` is the share of the content that does not fit. */
  | { status: 'too-long'; excessFraction: number };

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function escapeWifiValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

function escapeVCardValue(value: string): string {
  return value
    .trim()
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n');
}

function buildUrlPayload({ url }: QrForm): PayloadResult {
  if (!url.trim()) return { status: 'incomplete' };
  const payload = parseTypedUrl(url);
  return payload ? { status: 'ready', payload } : { status: 'invalid', field: 'url' };
}

function buildTextPayload({ text }: QrForm): PayloadResult {
  return text.trim() ? { status: 'ready', payload: text } : { status: 'incomplete' };
}

/** Spaces are valid at either end of an SSID and of a password, so neither is trimmed. */
function buildWifiPayload({ ssid, password, security, isHidden }: QrForm): PayloadResult {
  const needsPassword = security !== 'nopass';
  if (countBytes(ssid) > MAX_SSID_BYTE_COUNT) return { status: 'invalid', field: 'ssid' };
  if (!ssid || (needsPassword && !password)) return { status: 'incomplete' };
  const fields = [
    `T:${security}`,
    `S:${escapeWifiValue(ssid)}`,
    needsPassword && `P:${escapeWifiValue(password)}`,
    isHidden && 'H:true',
  ];
  return { status: 'ready', payload: `WIFI:${fields.filter(Boolean).join(';')};;` };
}

function buildContactPayload(form: QrForm): PayloadResult {
  const givenName = escapeVCardValue(form.givenName);
  const familyName = escapeVCardValue(form.familyName);
  const organization = escapeVCardValue(form.organization);
  const phone = escapeVCardValue(form.phone.normalize('NFKC'));
  const email = escapeVCardValue(form.email.normalize('NFKC'));
  const website = form.website.trim() && parseTypedUrl(form.website);
  const fullName = `${givenName} ${familyName}`.trim() || organization;
  if (email && !EMAIL_ADDRESS.test(email)) return { status: 'invalid', field: 'email' };
  if (website === null) return { status: 'invalid', field: 'website' };
  if (!fullName) return { status: 'incomplete' };

  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${familyName};${givenName};;;`,
    `FN:${fullName}`,
    organization && `ORG:${organization}`,
    phone && `TEL:${phone}`,
    email && `EMAIL:${email}`,
    website && `URL:${website}`,
    'END:VCARD',
  ];
  return { status: 'ready', payload: lines.filter(Boolean).join('\r\n') };
}

const PAYLOAD_BUILDERS = {
  url: buildUrlPayload,
  text: buildTextPayload,
  wifi: buildWifiPayload,
  contact: buildContactPayload,
};

/** Returns the text to encode for the fields of `form.kind`, or the reason why there is none. */
export function buildPayload(form: QrForm): PayloadResult {
  const result = PAYLOAD_BUILDERS[form.kind](form);
  const byteCount = result.status === 'ready' ? countBytes(result.payload) : 0;
  if (byteCount <= MAX_PAYLOAD_BYTE_COUNT) return result;
  return { status: 'too-long', excessFraction: 1 - MAX_PAYLOAD_BYTE_COUNT / byteCount };
}
