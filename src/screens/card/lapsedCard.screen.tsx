import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WideButton} from '../../components/WideButton';
import {Callout} from '../../components/Callout';
import {Page} from '../../components/Page';
import {selectCardForTill} from '../../features/memberSlice';
import {useBrightScreen} from '../../hooks/useBrightScreen';
import {useAppDispatch, useAppSelector} from '../../hooks/useRedux';
import {signOut} from '../../sync/signIn';
import {CardFace} from './components/CardFace';

export function LapsedCardScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const card = useAppSelector(selectCardForTill);
  useBrightScreen(card?.status === 'active');
  return (
    <Page>
      {card && <CardFace card={card} />}
      <Callout
        icon="account-alert-outline"
        tone="caution"
        title={t('card.lapsed')}
      />
      <WideButton
        label={t('screens.SignIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <WideButton
        look="plain"
        label={t('card.remove')}
        onPress={() => dispatch(signOut())}
      />
    </Page>
  );
}
