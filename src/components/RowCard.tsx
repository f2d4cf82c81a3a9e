import type {ReactNode} from 'react';
import {StyleSheet, TouchableOpacity, View} from 'react-native';
import {useLargeText} from '../hooks/useLargeText';
import type {Tone} from '../utils/palette';
import {AppText} from './AppText';
import {Icon, IconTile, type IconName} from './Icon';
import {Panel} from './Panel';

export interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Shown under the text, and read out with it. */
  footer?: ReactNode;
  /** In place of the chevron. It can be a control of its own. */
  end?: ReactNode;
  onPress?(): void;
}

export function Row({
  icon,
  tone,
  title,
  detail,
  footer,
  end,
  onPress,
}: RowProps): ReactNode {
  const largeText = useLargeText();
  const content = (
    <>
      {!largeText && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText kind="row">{title}</AppText>
        {detail ? (
          <AppText kind="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
        {footer}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <TouchableOpacity
          accessibilityRole="button"
          activeOpacity={0.7}
          onPress={() => onPress()}
          style={styles.main}>
          {content}
          {!end && <Icon name="chevron-right" tone="muted" />}
        </TouchableOpacity>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {end}
    </View>
  );
}

export function RowCard(props: RowProps): ReactNode {
  return (
    <Panel>
      <Row {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  text: {flex: 1, gap: 2},
});
