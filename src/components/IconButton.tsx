import type {ReactNode} from 'react';
import {StyleSheet, TouchableOpacity} from 'react-native';
import type {Tone} from '../utils/palette';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  tone,
  disabled,
  onPress,
}: Props): ReactNode {
  return (
    <TouchableOpacity
      accessibilityRole="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      <Icon name={icon} tone={disabled ? 'outline' : tone} size={26} />
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
