import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  convertHslToRgb,
  convertRgbToHsl,
  parseTypedHexColor,
  toHexColor,
  toRgbColor,
  type HslColor,
} from '@/domain/color';
import { colors, contentColors } from '@/theme/tokens';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Card } from './Card';
import { ScrollRow } from './ChipGroup';
import { Icon } from './Icon';
import { SliderField } from './SliderField';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const COLOR_NAMES = Object.keys(contentColors) as (keyof typeof contentColors)[];

interface SwatchProps {
  color: string;
  label: string;
  isSelected: boolean;
  onPress(): void;
  testID?: string;
  children?: ReactNode;
}

export function Swatch({ color, label, isSelected, children, ...touchableProps }: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={`h-11 w-11 rounded-full border-2 p-[3px] ${isSelected ? 'border-primary' : 'border-transparent'}`}
      {...touchableProps}
    >
      <View
        className="flex-1 items-center justify-center rounded-full border border-track"
        style={{ backgroundColor: color }}
      >
        {children}
      </View>
    </Touchable>
  );
}

function CustomColorForm({
  initialColor,
  onSubmit,
}: {
  initialColor: string;
  onSubmit(color: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [hsl, setHsl] = useState(() => convertRgbToHsl(toRgbColor(initialColor)));
  const [hexText, setHexText] = useState(initialColor.toUpperCase());
  const color = parseTypedHexColor(hexText);

  function changeHsl(change: Partial<HslColor>): void {
    setHsl({ ...hsl, ...change });
    setHexText(toHexColor(convertHslToRgb({ ...hsl, ...change })));
  }

  function changeHexText(text: string): void {
    setHexText(text);
    const typedColor = parseTypedHexColor(text);
    if (typedColor) setHsl(convertRgbToHsl(toRgbColor(typedColor)));
  }

  return (
    <>
      <View
        className="h-14 rounded-2xl border border-track"
        style={{ backgroundColor: color ?? initialColor }}
      />
      <Card>
        <TextField
          label={t('fields.hex')}
          testID="hex-input"
          value={hexText}
          onChangeText={changeHexText}
          autoCapitalize="characters"
          autoCorrect={false}
          error={color ? null : t('fields.invalidHex')}
        />
        <SliderField
          label={t('fields.hue')}
          unit="°"
          minimum={0}
          maximum={360}
          value={hsl.hue}
          // A gray has no hue to show, so moving this slider makes the color vivid.
          onChange={(hue) =>
            changeHsl(hsl.saturation === 0 ? { hue, saturation: 100, lightness: 50 } : { hue })
          }
        />
        <SliderField
          label={t('fields.saturation')}
          unit="%"
          minimum={0}
          maximum={100}
          value={hsl.saturation}
          onChange={(saturation) => changeHsl({ saturation })}
        />
        <SliderField
          label={t('fields.lightness')}
          unit="%"
          minimum={0}
          maximum={100}
          value={hsl.lightness}
          onChange={(lightness) => changeHsl({ lightness })}
        />
      </Card>
      <Button
        label={t('actions.done')}
        testID="apply-color"
        disabled={!color}
        onPress={() => color && onSubmit(color)}
      />
    </>
  );
}

interface ColorFieldProps {
  label: string;
  /** `#rrggbb`, in either case. */
  value: string;
  onChange(color: string): void;
  /** The swatches get `<testID>-<color name>` and `<testID>-custom`. */
  testID?: string;
  /** Only screen readers get the label, for an editor whose canvas needs the height. */
  hidesLabel?: boolean;
}

/** Swatches and a custom color, for use inside a Card. */
export function ColorField({
  label,
  value,
  onChange,
  testID = 'color',
  hidesLabel,
}: ColorFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedName = COLOR_NAMES.find((name) => contentColors[name] === value.toLowerCase());

  function submitCustomColor(color: string): void {
    setIsSheetVisible(false);
    onChange(color);
  }

  return (
    <View className={hidesLabel ? 'py-2' : 'gap-1.5 pb-2.5 pt-3'}>
      {!hidesLabel && <AppText>{label}</AppText>}
      <ScrollRow label={label}>
        <Swatch
          color={selectedName ? colors.highlight : value}
          label={t('fields.customColor')}
          isSelected={!selectedName}
          testID={`${testID}-custom`}
          onPress={() => setIsSheetVisible(true)}
        >
          {selectedName && <Icon name="color-palette-outline" size={18} />}
        </Swatch>
        {COLOR_NAMES.map((name) => (
          <Swatch
            key={name}
            color={contentColors[name]}
            label={t(`colors.${name}`)}
            isSelected={name === selectedName}
            testID={`${testID}-${name}`}
            onPress={() => onChange(contentColors[name])}
          />
        ))}
      </ScrollRow>
      <BottomSheet
        title={t('fields.customColor')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <CustomColorForm initialColor={value} onSubmit={submitCustomColor} />
      </BottomSheet>
    </View>
  );
}
