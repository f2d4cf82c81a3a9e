import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import {usePalette} from '../../context/paletteContext';
import {selectCardForTill} from '../../features/memberSlice';
import {useAppSelector} from '../../hooks/useRedux';
import {CardFace} from './components/CardFace';

/** Takes the whole app's place after a crash. The card still works at the till. */
export function CrashedScreen({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  const card = useAppSelector(selectCardForTill);
  return (
    <View className="flex-1" style={{backgroundColor: usePalette().page}}>
      <TopBar title={t('common.appName')} button="back" onPress={onRetry} />
      <Page>
        {card && <CardFace card={card} />}
        <EmptyState
          icon="alert-circle-outline"
          message={t('common.crashed')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      </Page>
    </View>
  );
}
