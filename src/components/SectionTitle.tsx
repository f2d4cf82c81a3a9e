import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

export function SectionTitle({children}: {children: string}): ReactNode {
  return (
    <AppText role="heading" kind="section" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 8},
});
