import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Card, ToggleRow } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { PayloadResult } from '@/domain/qr/buildPayload';
import { WIFI_SECURITY_TYPES, type QrForm, type QrKind, type QrTextField } from '@/domain/qr/content';

const VERBATIM_INPUT: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
const NAME_INPUT: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };
const URL_INPUT: TextInputProps = { ...VERBATIM_INPUT, inputMode: 'url', placeholder: 'example.com' };

const INPUT_PROPS: Record<QrTextField, TextInputProps> = {
  url: URL_INPUT,
  text: { multiline: true, style: { maxHeight: 120 } },
  ssid: VERBATIM_INPUT,
  // This keyboard also keeps iOS from replacing quotes and dashes with typographic ones.
  password: { ...VERBATIM_INPUT, keyboardType: 'ascii-capable', autoComplete: 'off' },
  givenName: NAME_INPUT,
  familyName: NAME_INPUT,
  phone: { inputMode: 'tel' },
  email: { ...VERBATIM_INPUT, inputMode: 'email' },
  organization: NAME_INPUT,
  website: URL_INPUT,
};

const FIELDS_BY_KIND: Record<QrKind, QrTextField[]> = {
  url: ['url'],
  text: ['text'],
  wifi: ['ssid', 'password'],
  contact: ['givenName', 'familyName', 'phone', 'email', 'organization', 'website'],
};

interface QrContentFieldsProps {
  form: QrForm;
  result: PayloadResult;
  onChange(change: Partial<QrForm>): void;
}

export function QrContentFields({ form, result, onChange }: QrContentFieldsProps): ReactElement {
  const { t } = useTranslation('create');
  const fields = FIELDS_BY_KIND[form.kind].filter(
    (field) => field !== 'password' || form.security !== 'nopass',
  );
  return (
    <>
      <Card>
        {fields.map((field) => (
          <TextField
            key={field}
            label={t(`qr.fields.${field}`)}
            testID={`qr-${field}`}
            value={form[field]}
            onChangeText={(text) => onChange({ [field]: text })}
            error={
              result.status === 'invalid' && result.field === field ? t(`qr.invalid.${result.field}`) : null
            }
            {...INPUT_PROPS[field]}
          />
        ))}
      </Card>
      {form.kind === 'wifi' && (
        <>
          <SegmentedControl
            label={t('qr.fields.security')}
            options={WIFI_SECURITY_TYPES.map((value) => ({
              value,
              label: value === 'nopass' ? t('qr.noPassword') : value,
              testID: `qr-security-${value}`,
            }))}
            value={form.security}
            onChange={(security) => onChange({ security })}
          />
          <Card>
            <ToggleRow
              label={t('qr.hiddenNetwork')}
              testID="qr-hidden"
              value={form.isHidden}
              onChange={(isHidden) => onChange({ isHidden })}
            />
          </Card>
        </>
      )}
    </>
  );
}
