import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {BrandPanel} from './BrandPanel';
import {IconTile, type IconName} from './Icon';
import {Logo} from './Logo';

interface Props {
  /** Without one, the logo stands in its place. */
  icon?: IconName;
  title: string;
  message: string;
}

/** An icon circle over a title and one sentence. */
export function Intro({icon, title, message}: Props): ReactNode {
  return (
    <View style={styles.intro}>
      {icon ? (
        <IconTile name={icon} size={96} round />
      ) : (
        <BrandPanel>
          <View style={styles.logo}>
            <Logo size={60} />
          </View>
        </BrandPanel>
      )}
      <AppText role="heading" kind="title" centred>
        {title}
      </AppText>
      <AppText tone="muted" centred>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center', gap: 12},
  logo: {padding: 10},
});
