export const QR_KINDS = ['url', 'text', 'wifi', 'contact'] as const;

export type QrKind = (typeof QR_KINDS)[number];

/** The values of the `T` field of a Wi-Fi payload. `WPA` also covers WPA2 and WPA3. */
export const WIFI_SECURITY_TYPES = ['WPA', 'WEP', 'nopass'] as const;

export const QR_KIND_ICONS = {
  url: 'link-outline',
  text: 'document-text-outline',
  wifi: 'wifi-outline',
  contact: 'person-outline',
} as const satisfies Record<QrKind, string>;

/** The typed fields of every kind, so that changing `kind` discards nothing. */
const EMPTY_QR_TEXTS = {
  url: '',
  text: '',
  ssid: '',
  password: '',
  givenName: '',
  familyName: '',
  phone: '',
  email: '',
  organization: '',
  website: '',
};

export type QrTextField = keyof typeof EMPTY_QR_TEXTS;

export interface QrForm extends Record<QrTextField, string> {
  kind: QrKind;
  security: (typeof WIFI_SECURITY_TYPES)[number];
  isHidden: boolean;
}

export const EMPTY_QR_FORM: QrForm = { ...EMPTY_QR_TEXTS, kind: 'url', security: 'WPA', isHidden: false };

export function hasTypedText(form: QrForm): boolean {
  return (Object.keys(EMPTY_QR_TEXTS) as QrTextField[]).some((field) => form[field].trim() !== '');
}

export interface QrField {
  name:
    | Exclude<QrTextField, 'givenName' | 'familyName'>
    | 'security'
    | 'fullName'
    | 'jobTitle'
    | 'address'
    | 'note';
  value: string;
}

/** What a payload holds, in display order. `fields` is never empty. */
export interface QrContent {
  kind: QrKind;
  fields: QrField[];
}
