import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {AppText} from './AppText';
import {Panel} from './Panel';

/** Rows on one card, with inset dividers. */
export function RowGroup({
  heading,
  children,
}: PropsWithChildren<{heading?: string}>): ReactNode {
  const {hairline} = usePalette();
  return (
    <View style={styles.group}>
      {heading ? (
        <AppText role="heading" kind="capitals" tone="muted">
          {heading}
        </AppText>
      ) : null}
      <Panel>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <View style={[styles.divider, {backgroundColor: hairline}]} />
            )}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: 8},
  divider: {height: 1, marginLeft: 68},
});
