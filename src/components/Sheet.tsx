import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../context/paletteContext';
import {WideButton, type WideButtonProps} from './WideButton';
import {AppText} from './AppText';
import {Columns} from './Columns';

const SLIDE = 240;

interface Props extends PropsWithChildren {
  title: string;
  /** Without one, the sheet has only a Close button. */
  action?: WideButtonProps;
  onClose(): void;
}

/** Open while mounted. It covers toasts, so it shows its own failures. */
export function Sheet({title, action, onClose, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {scrim, surface} = usePalette();
  const {top, bottom} = useSafeAreaInsets();
  // Not a Reanimated layout animation: inside a Modal, those lose taps on Android.
  const [drop] = useState(() => new Animated.Value(SLIDE));
  useEffect(() => {
    Animated.timing(drop, {
      toValue: 0,
      duration: 220,
      useNativeDriver: false,
    }).start();
  }, [drop]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <View style={[styles.scrim, {backgroundColor: scrim, paddingTop: top}]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={styles.outside}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: surface,
              paddingBottom: bottom,
              transform: [{translateY: drop}],
            },
          ]}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" kind="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Columns>
              <WideButton
                look="tinted"
                label={t(action ? 'common.cancel' : 'common.close')}
                onPress={onClose}
              />
              {action && <WideButton {...action} />}
            </Columns>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1},
  outside: {flexGrow: 1, minHeight: 16},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    overflow: 'hidden',
  },
  content: {paddingHorizontal: 20, paddingTop: 24, gap: 16},
  buttons: {padding: 20},
});
