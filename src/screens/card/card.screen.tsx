import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {WideButton} from '../../components/WideButton';
import {AppText} from '../../components/AppText';
import {Columns} from '../../components/Columns';
import {FigureCard} from '../../components/FigureCard';
import {Page} from '../../components/Page';
import {RowCard} from '../../components/RowCard';
import {SyncBanner} from '../../components/SyncBanner';
import {useDateFormats} from '../../context/languageContext';
import {useOnline} from '../../context/onlineContext';
import {useBrightScreen} from '../../hooks/useBrightScreen';
import {useCard} from '../../hooks/useCard';
import {useCoupons} from '../../hooks/useCoupons';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {figure, yen} from '../../utils/format';
import {ChargeModal} from './charge.modal';
import {CardFace} from './components/CardFace';

export function CardScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {moment} = useDateFormats();
  const online = useOnline();
  const source = useCard();
  const coupons = useCoupons();
  const [charging, setCharging] = useState(false);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([source.refresh(), coupons.refresh()]),
  );

  const card = source.data;
  const couponsReady =
    coupons.data?.filter(coupon => coupon.state === 'acquired').length ?? 0;
  const usable = card?.status === 'active';
  useBrightScreen(usable);

  // However the screen was left, one tap brings the whole barcode.
  const page = useRef<ScrollView>(null);
  useFocusEffect(
    useCallback(() => page.current?.scrollTo({y: 0, animated: false}), []),
  );

  return (
    <Page ref={page} refreshControl={refreshControl}>
      {/* Nothing comes and goes above the barcode, so it never moves under a scanner. */}
      {card && <CardFace card={card} />}
      <SyncBanner source={source} />
      <Columns>
        <FigureCard
          icon="wallet-outline"
          tone="good"
          label={t('card.balance')}
          value={card && yen(card.balanceYen)}
        />
        <FigureCard
          icon="star-circle-outline"
          label={t('screens.Points')}
          value={card && figure(card.pointBalance)}
          onPress={() => navigation.navigate('Points')}
        />
      </Columns>
      {card && online && !source.failure && (
        <AppText kind="small" tone="muted" centred>
          {t('common.lastUpdated', {time: moment(card.syncedAt)})}
        </AppText>
      )}
      <Columns>
        <WideButton
          look="tinted"
          icon="refresh"
          label={t('card.update')}
          busy={source.fetching}
          onPress={source.refresh}
        />
        {usable && (
          <WideButton
            icon="cash-plus"
            label={t('card.charge')}
            onPress={() => setCharging(true)}
          />
        )}
      </Columns>
      {usable && couponsReady > 0 && (
        <RowCard
          icon="ticket-percent-outline"
          tone="good"
          title={t('card.couponsReady', {count: couponsReady})}
          detail={t('card.couponsReadyDetail')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Coupons'})}
        />
      )}
      {card && charging && (
        <ChargeModal card={card} onClose={() => setCharging(false)} />
      )}
    </Page>
  );
}
