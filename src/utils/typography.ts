import {StyleSheet} from 'react-native';

export const typography = StyleSheet.create({
  hero: {fontSize: 32, lineHeight: 40, fontWeight: '900'},
  title: {fontSize: 22, lineHeight: 29, fontWeight: '800'},
  section: {fontSize: 17, lineHeight: 24, fontWeight: '800'},
  row: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '500'},
  small: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  capitals: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export type TextKind = keyof typeof typography;
