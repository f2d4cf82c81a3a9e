import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOnline} from '../context/onlineContext';
import {usePalette} from '../context/paletteContext';
import {Icon} from './Icon';

interface Props {
  url: string;
  aspectRatio: number;
  faded?: boolean;
}

/** Decoration, kept on disk once seen. An icon stands behind it until it has loaded. */
export function Picture({url, aspectRatio, faded}: Props): ReactNode {
  const online = useOnline();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        faded && styles.faded,
        {aspectRatio, backgroundColor: usePalette().raised},
      ]}>
      <Icon name="image-outline" tone="outline" size={40} />
      {/* The key gives a picture that failed offline another try. */}
      <Image
        key={String(online)}
        source={url}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  faded: {opacity: 0.35},
  frame: {alignItems: 'center', justifyContent: 'center'},
});
