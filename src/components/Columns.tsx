import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

const NARROWEST_COLUMN = 120;

/** Two equal columns, or one when large text would not fit in two. */
export function Columns({children}: PropsWithChildren): ReactNode {
  const {fontScale} = useWindowDimensions();
  const minWidth = NARROWEST_COLUMN * Math.min(fontScale, 2);
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, {minWidth}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  cell: {flexGrow: 1, flexBasis: '40%'},
});
