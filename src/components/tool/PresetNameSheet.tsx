import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalProps } from '@/components/ui/AppModal';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { MAX_PRESET_NAME_LENGTH, presetNameSchema } from '@/domain/presets';

interface PresetNameFormProps {
  initialName: string;
  onSubmit(name: string): void;
}

function PresetNameForm({ initialName, onSubmit }: PresetNameFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const name = presetNameSchema.safeParse(text).data;
  const submitName = (): void => (name ? onSubmit(name) : undefined);
  return (
    <>
      <Card>
        <TextField
          label={t('presets.name')}
          testID="preset-name-input"
          autoFocus
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitName}
          error={text && !name ? t('presets.nameRule', { limit: MAX_PRESET_NAME_LENGTH }) : null}
        />
      </Card>
      <Button label={t('actions.save')} testID="confirm-preset-name" disabled={!name} onPress={submitName} />
    </>
  );
}

export function PresetNameSheet({
  initialName,
  onSubmit,
  ...sheetProps
}: PresetNameFormProps & ModalProps & { title: string }): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {(closeModal) => (
        <PresetNameForm initialName={initialName} onSubmit={(name) => closeModal(() => onSubmit(name))} />
      )}
    </BottomSheet>
  );
}
