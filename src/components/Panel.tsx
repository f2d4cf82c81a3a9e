import type {PropsWithChildren, ReactNode} from 'react';
import {
  StyleSheet,
  TouchableOpacity,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {SHADOWS} from '../utils/palette';

const RADIUS = {card: 16, stat: 20, chart: 24};

interface Props extends PropsWithChildren {
  shape?: keyof typeof RADIUS;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

/** The card surface. With `onPress` it is one button, named by its text. */
export function Panel({
  shape = 'card',
  style,
  onPress,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const surface = [
    styles.panel,
    {
      backgroundColor: palette.surface,
      borderColor: palette.hairline,
      borderRadius: RADIUS[shape],
    },
    style,
  ];
  return onPress ? (
    <TouchableOpacity
      accessibilityRole="button"
      activeOpacity={0.7}
      onPress={() => onPress()}
      style={surface}>
      {children}
    </TouchableOpacity>
  ) : (
    <View style={surface}>{children}</View>
  );
}

const styles = StyleSheet.create({
  panel: {borderWidth: 1, overflow: 'hidden', boxShadow: SHADOWS.faint},
});
