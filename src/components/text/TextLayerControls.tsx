import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionButton } from '@/components/preview/PositionButton';
import { SelectionToolbar } from '@/components/preview/SelectionToolbar';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ScrollRow } from '@/components/ui/ChipGroup';
import { ColorField } from '@/components/ui/ColorField';
import { Note } from '@/components/ui/Notice';
import { SliderField } from '@/components/ui/SliderField';
import { TextField } from '@/components/ui/TextField';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/domain/textLayer';
import { useAccent } from '@/hooks/useSetting';
import type { TextLayerEditor } from '@/hooks/useTextLayerEditor';

const MAX_CHIP_LENGTH = 16;

interface EditorProps {
  editor: TextLayerEditor;
}

function getChipLabel(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_CHIP_LENGTH).join('') + (characters.length > MAX_CHIP_LENGTH ? '…' : '');
}

/** The size and color of the selected layer, or else the list of layers. */
export function TextLayerPanel({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation(['collage', 'common']);
  const { selectedLayer, layers, changeLayer } = editor;

  if (selectedLayer) {
    const { id } = selectedLayer;
    return (
      <Card>
        <SliderField
          label={t('text.size')}
          testID="text-size"
          minimum={MIN_TEXT_SIZE}
          maximum={MAX_TEXT_SIZE}
          value={selectedLayer.size}
          onChange={(size) => changeLayer(id, { size }, `size-${id}`)}
        />
        <ColorField
          hidesLabel
          label={t('common:fields.color')}
          testID="text-color"
          value={selectedLayer.color}
          onChange={(color) => changeLayer(id, { color })}
        />
      </Card>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label={t('text.add')}
        testID="add-text"
        onPress={() => editor.addLayer()}
      />
      {layers.length > 0 && (
        <ScrollRow label={t('text.label')}>
          {layers.map(({ id, text }, index) => (
            <Chip
              key={id}
              icon="text"
              label={getChipLabel(text)}
              testID={`text-layer-${index}`}
              onPress={() => editor.selectLayer(id)}
            />
          ))}
        </ScrollRow>
      )}
      <Note message={t('text.hint')} />
    </>
  );
}

/** Closing the sheet in any way keeps what was typed. */
function TypingSheet({ editor: { typedLayer, setTypedLayer, finishTyping } }: EditorProps): ReactElement {
  const { t } = useTranslation(['collage', 'common']);
  return (
    <BottomSheet title={t('text.edit')} isVisible={typedLayer !== null} onClose={finishTyping}>
      <Card>
        <TextField
          autoFocus
          multiline
          label={t('text.label')}
          placeholder={t('text.placeholder')}
          testID="text-input"
          value={typedLayer?.text ?? ''}
          onChangeText={(text) => typedLayer && setTypedLayer({ ...typedLayer, text })}
        />
      </Card>
      <Button label={t('common:actions.done')} testID="finish-text" onPress={finishTyping} />
    </BottomSheet>
  );
}

/** The toolbar of the selected layer and its sheets. It belongs over the canvas. */
export function TextLayerOverlay({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation(['collage', 'common']);
  const accent = useAccent();
  const { selectedLayer } = editor;
  return (
    <>
      {selectedLayer && (
        <SelectionToolbar selectionY={selectedLayer.y}>
          <IconButton
            icon="create-outline"
            label={t('text.edit')}
            testID="edit-text"
            onPress={() => editor.setTypedLayer(selectedLayer)}
          />
          <PositionButton
            testID="position-text"
            position={selectedLayer}
            onChange={({ x, y }) =>
              editor.changeLayer(selectedLayer.id, { x, y }, `position-${selectedLayer.id}`)
            }
          />
          <IconButton
            icon="trash-outline"
            label={t('common:actions.remove')}
            testID="remove-text"
            onPress={() => editor.removeLayer(selectedLayer.id)}
          />
          <IconButton
            icon="checkmark"
            color={accent}
            label={t('common:actions.done')}
            testID="deselect"
            onPress={() => editor.selectLayer(null)}
          />
        </SelectionToolbar>
      )}
      <TypingSheet editor={editor} />
    </>
  );
}
