import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, TouchableOpacity, View} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  label: string;
  count?: number;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
  selected: boolean;
  onPress(): void;
}

export function Chip({
  label,
  count,
  icon,
  role = 'radio',
  selected,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const tone = selected ? 'onBrand' : 'strong';
  const fill = selected
    ? {backgroundColor: palette.brand, borderColor: palette.brand}
    : {backgroundColor: palette.surface, borderColor: palette.hairline};
  return (
    <TouchableOpacity
      accessibilityRole={role}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={role === 'button' ? undefined : selected}
      activeOpacity={0.7}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.pill, fill]}>
        <AppText tone={tone} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText kind="small" tone={selected ? 'onBrand' : 'muted'}>
            {count}
          </AppText>
        )}
        {icon && <Icon name={icon} tone={tone} size={18} />}
      </View>
    </TouchableOpacity>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipStrip({children}: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {paddingVertical: 4, maxWidth: '100%'},
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 20,
    borderWidth: 1,
    paddingHorizontal: 16,
  },
  label: {fontWeight: '700'},
  strip: {flexGrow: 0, marginHorizontal: -16},
  stripContent: {gap: 8, paddingHorizontal: 16},
});
