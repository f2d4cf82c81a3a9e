import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from './views';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

// It takes no children, which this library mishandles on the New Architecture.
export function Gradient({colors}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
