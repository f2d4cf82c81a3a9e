import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, TouchableOpacity} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {tint, type Palette, type Tone} from '../utils/palette';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Look = 'solid' | 'destructive' | 'tinted' | 'plain';

export interface WideButtonProps {
  label: string;
  icon?: IconName;
  look?: Look;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

function colours(
  palette: Palette,
  look: Look,
  disabled?: boolean,
): {fill?: string; tone: Tone} {
  if (look === 'plain') {
    return {tone: disabled ? 'muted' : 'accent'};
  }
  if (disabled) {
    return {fill: palette.raised, tone: 'mutedOnRaised'};
  }
  if (look === 'tinted') {
    return {fill: tint(palette.accent), tone: 'accent'};
  }
  return {
    fill: look === 'solid' ? palette.brand : palette.destructive,
    tone: 'onBrand',
  };
}

export function WideButton({
  label,
  icon,
  look = 'solid',
  busy,
  disabled,
  onPress,
}: WideButtonProps): ReactNode {
  const palette = usePalette();
  const {fill, tone} = colours(palette, look, disabled);
  return (
    <TouchableOpacity
      accessibilityRole="button"
      aria-label={label}
      aria-busy={busy}
      activeOpacity={0.7}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        look === 'plain' && styles.plain,
        {backgroundColor: fill},
      ]}>
      {busy ? (
        <ActivityIndicator color={palette[tone]} />
      ) : (
        <>
          {icon && <Icon name={icon} tone={tone} size={22} />}
          <AppText kind="row" tone={tone} centred>
            {label}
          </AppText>
        </>
      )}
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  plain: {minHeight: 48},
});
