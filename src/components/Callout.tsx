import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../context/paletteContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {Failure} from '../utils/loadable';
import {tint, type Tone} from '../utils/palette';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  end?: ReactNode;
}

export function Callout({
  icon,
  tone = 'accent',
  title,
  detail,
  end,
}: Props): ReactNode {
  return (
    <View style={[styles.callout, {backgroundColor: tint(usePalette()[tone])}]}>
      <Icon name={icon} tone={tone} size={22} />
      <View accessible style={styles.text}>
        <AppText tone={tone} style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText kind="small" tone={tone}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {end}
    </View>
  );
}

/** Why what the shopper just tried did not work. */
export function FailureCallout({
  failure,
}: {
  failure: Failure | null;
}): ReactNode {
  const {t} = useTranslation();
  const message = failure ? t(`failure.${failure}`) : undefined;
  useAnnouncement(message);
  return (
    message && (
      <Callout icon="alert-circle-outline" tone="bad" title={message} />
    )
  );
}

/** Goes with a control that is disabled while offline. */
export function NeedsConnection(): ReactNode {
  const {t} = useTranslation();
  return (
    <Callout
      icon="wifi-off"
      tone="caution"
      title={t('common.needsConnection')}
    />
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: 12,
    paddingHorizontal: 12,
  },
  text: {flex: 1, paddingVertical: 10},
  title: {fontWeight: '700'},
});
