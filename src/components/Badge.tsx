import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {tint, type Tone} from '../utils/palette';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function Badge({label, icon, tone = 'accent'}: Props): ReactNode {
  return (
    <View style={[styles.badge, {backgroundColor: tint(usePalette()[tone])}]}>
      <Icon name={icon} tone={tone} size={15} />
      <AppText kind="small" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 20,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});
