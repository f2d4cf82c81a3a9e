import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {tint, type Tone} from '../utils/palette';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration: the text or the control beside it carries the meaning. */
export function Icon({name, tone = 'accent', size = 24}: Props): ReactNode {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
    />
  );
}

export function IconTile({
  name,
  tone = 'accent',
  size = 44,
  round,
}: Props & {round?: boolean}): ReactNode {
  const backgroundColor = tint(usePalette()[tone]);
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        {width: size, height: size, backgroundColor},
      ]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {borderRadius: 12, alignItems: 'center', justifyContent: 'center'},
  round: {borderRadius: 999},
});
