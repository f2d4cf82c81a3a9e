import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../context/paletteContext';
import {layOutBarcode} from '../utils/barcode';
import {AppText} from './AppText';

const BAR_HEIGHT = 96;
// Wider than this, a hand scanner's beam no longer spans it.
const WIDEST = 400;

interface Props {
  value: string;
  caption?: string;
  /** How far the panel stands from each side of the screen. */
  gutter: number;
}

/** CODE128, black on white in both themes. It needs no measuring, so it is in the first frame. */
export function BarcodePanel({
  value,
  caption = value,
  gutter,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {paper, ink} = usePalette();
  const window = useWindowDimensions();
  const room = Math.min(WIDEST, window.width - 2 * gutter);
  const {path, modules, width} = useMemo(
    () => layOutBarcode(value, room, window.scale),
    [value, room, window.scale],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.barcode', {value: caption})}
      accessibilityIgnoresInvertColors
      style={[styles.panel, {backgroundColor: paper}]}>
      {/* Svg cuts a numeric width down to whole points, so a View holds the exact one. */}
      <View style={{width}}>
        <Svg
          width="100%"
          height={BAR_HEIGHT}
          viewBox={`0 0 ${modules} 1`}
          preserveAspectRatio="none">
          <Path d={path} fill={ink} />
        </Svg>
      </View>
      <AppText kind="title" tone="ink" centred style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', paddingTop: 20, paddingBottom: 12, gap: 8},
  caption: {
    letterSpacing: 1,
    fontVariant: ['tabular-nums'],
    paddingHorizontal: 8,
  },
});
