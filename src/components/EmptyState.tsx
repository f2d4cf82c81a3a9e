import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {WideButton, type WideButtonProps} from './WideButton';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: WideButtonProps;
}

export function EmptyState({
  icon,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.icon}>
        <Icon name={icon} tone="outline" size={56} />
      </View>
      <AppText tone="muted" centred>
        {message}
      </AppText>
      {action && <WideButton look="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {paddingHorizontal: 24, paddingVertical: 40, gap: 16},
  icon: {alignItems: 'center'},
});
