import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {useServices} from '../context/servicesContext';

/** The indigo gradient of the member card. Its text is `onBrand`. */
export function BrandPanel({children}: PropsWithChildren): ReactNode {
  const {Gradient} = useServices().views;
  const {brand, brandDeep} = usePalette();
  return (
    <View style={[styles.panel, {backgroundColor: brand}]}>
      <Gradient colors={[brand, brandDeep]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: 20, overflow: 'hidden'},
});
