import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Sheet} from '../../components/Sheet';

/** Asks before the screen is left with typed text that is not saved. */
export function DiscardModal({unsaved}: {unsaved: boolean}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));

  if (!leaving) {
    return null;
  }
  const discard = (): void => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  return (
    <Sheet
      title={t('profile.discardTitle')}
      action={{
        label: t('profile.discard'),
        look: 'destructive',
        onPress: discard,
      }}
      onClose={() => setLeaving(null)}>
      <AppText tone="muted">{t('profile.discardMessage')}</AppText>
    </Sheet>
  );
}
