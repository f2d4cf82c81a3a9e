import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../context/paletteContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {TAB_BAR_HEIGHT} from '../utils/layout';
import {SHADOWS} from '../utils/palette';
import {IconButton} from './IconButton';
import {Row} from './RowCard';

const ICONS = {
  good: 'check-circle-outline',
  bad: 'alert-circle-outline',
  accent: 'bell-outline',
} as const;

export interface ToastMessage {
  tone: keyof typeof ICONS;
  title: string;
  detail?: string;
  onPress?(): void;
}

interface Props {
  message: ToastMessage;
  onDismiss(): void;
}

export function ToastCard({message, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;
  useAnnouncement(message.title);
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown}
      style={[
        styles.card,
        {
          bottom,
          backgroundColor: palette.surface,
          borderColor: palette[message.tone],
        },
      ]}>
      <Row
        {...message}
        icon={ICONS[message.tone]}
        end={
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderLeftWidth: 6,
    boxShadow: SHADOWS.soft,
  },
});
