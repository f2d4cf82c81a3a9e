import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../context/paletteContext';
import {TOP_BAR_HEIGHT} from '../utils/layout';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  title: string;
  button: 'menu' | 'back';
  onPress(): void;
}

export function TopBar({title, button, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  return (
    <View style={{paddingTop: top, backgroundColor: usePalette().brand}}>
      <View style={styles.bar}>
        <IconButton
          icon={button === 'menu' ? 'menu' : 'arrow-left'}
          label={t(`common.${button}`)}
          tone="onBrand"
          onPress={onPress}
        />
        <AppText
          role="heading"
          kind="section"
          tone="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 16,
  },
  title: {letterSpacing: 1.6, textTransform: 'uppercase'},
});
