import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../utils/palette';
import {AppText} from './AppText';
import {IconTile, type IconName} from './Icon';
import {Panel} from './Panel';

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  /** Null for a figure that was never synced, which is not the same as zero. */
  value: string | null;
  note?: string;
  onPress?(): void;
}

export function FigureCard({
  icon,
  tone,
  label,
  value,
  note,
  onPress,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Panel shape="stat" style={styles.card} onPress={onPress}>
      <View style={styles.heading}>
        <IconTile name={icon} tone={tone} size={32} />
        <AppText kind="capitals" tone="muted">
          {label}
        </AppText>
      </View>
      <AppText
        kind="hero"
        aria-label={value ?? t('common.notSynced')}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.figure}>
        {value ?? '—'}
      </AppText>
      {note ? (
        <AppText kind="small" tone="muted">
          {note}
        </AppText>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 12, gap: 6},
  // iOS shrinks the font but not a fixed line, and then no size fits.
  figure: {lineHeight: undefined},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
