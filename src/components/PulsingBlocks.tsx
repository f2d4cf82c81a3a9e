import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {usePalette} from '../context/paletteContext';

const SHAPES = {
  rows: {count: 6, height: 72, flexBasis: '100%'},
  notices: {count: 3, height: 124, flexBasis: '100%'},
  cards: {count: 2, height: 240, flexBasis: '100%'},
  pages: {count: 4, height: 260, flexBasis: '40%'},
} as const;

export type BlockShape = keyof typeof SHAPES;

/** Holds the place of content that is on its way. */
export function PulsingBlocks({shape}: {shape: BlockShape}): ReactNode {
  const {t} = useTranslation();
  const {outline} = usePalette();
  const {count, ...size} = SHAPES[shape];
  const opacity = useSharedValue(0.1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.24, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, pulse]}>
      {Array.from({length: count}, (_, index) => (
        <View
          key={index}
          style={[styles.block, size, {backgroundColor: outline}]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  block: {flexGrow: 1, borderRadius: 16},
});
