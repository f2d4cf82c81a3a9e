import type {ReactNode, Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TOP_BAR_HEIGHT} from '../utils/layout';

/** A screen's scrolling body. */
export function Page({
  centred,
  ...rest
}: ScrollViewProps & {centred?: boolean; ref?: Ref<ScrollView>}): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[styles.page, centred && styles.centred]}
      {...rest}
    />
  );
}

/** A body that makes room for the keyboard. Edge to edge, Android needs that as iOS does. */
export function FormPage(props: ScrollViewProps): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top + TOP_BAR_HEIGHT}
      style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
        {...props}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  page: {padding: 16, gap: 12},
  centred: {flexGrow: 1, justifyContent: 'center', padding: 20, gap: 20},
  form: {padding: 20, gap: 20},
});
