import type {PropsWithChildren, ReactNode} from 'react';
import type {FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/paletteContext';
import type {Problem} from '../locales';
import {AppText} from './AppText';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  problem?: string;
}

/** The domain's checks give a code as their message. */
export function useProblemText(
  error: FieldError | undefined,
): string | undefined {
  const {t} = useTranslation();
  return error && t(`problem.${error.message as Problem}`);
}

/** A label over a control, with its error or its hint underneath. */
export function FieldFrame({label, hint, problem, children}: Props): ReactNode {
  const note = problem ?? hint;
  return (
    <View style={styles.frame}>
      <AppText kind="capitals" tone="accent">
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText
          kind="small"
          tone={problem ? 'bad' : 'muted'}
          accessibilityLiveRegion="polite">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldBox({
  invalid,
  focused,
  children,
}: PropsWithChildren<{invalid?: boolean; focused?: boolean}>): ReactNode {
  const palette = usePalette();
  const outline = focused ? palette.accent : palette.outline;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: palette.surface,
          borderColor: invalid ? palette.bad : outline,
        },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    overflow: 'hidden',
  },
});
