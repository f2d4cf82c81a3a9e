import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {runsOn, type FlyerItem} from '../../../domain/flyers';
import {AppText} from '../../components/AppText';
import {Panel} from '../../components/Panel';
import {Picture} from '../../components/Picture';
import {SavedList} from '../../components/SavedList';
import {useDateFormats} from '../../context/languageContext';
import {useToday} from '../../hooks/useClock';
import {useLargeText} from '../../hooks/useLargeText';
import {usePagedLoadable} from '../../hooks/useLoadable';
import {useMyStoreIds} from '../../hooks/useMyStores';
import {useAppSelector} from '../../hooks/useRedux';
import {useFlyersInfiniteQuery} from '../../services/flyerApi';

const GUTTERS_AND_GAP = 16 + 12 + 16;

export function FlyersScreen(): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const largeText = useLargeText();
  const halfWidth = (useWindowDimensions().width - GUTTERS_AND_GAP) / 2;
  const saved = useAppSelector(state => state.flyers);
  const flyers = usePagedLoadable(saved, useFlyersInfiniteQuery());
  const hasMyStores = Boolean(useMyStoreIds().data?.length);
  return (
    <SavedList
      source={{
        ...flyers,
        data: flyers.data?.filter(flyer => runsOn(flyer, today)) ?? null,
      }}
      shape="pages"
      twoColumns={!largeText}
      empty={{icon: 'newspaper-variant-outline', message: t('flyers.empty')}}
      header={
        <AppText role="heading" kind="section">
          {t(hasMyStores ? 'flyers.forMyStores' : 'flyers.forAllStores')}
        </AppText>
      }
      renderItem={flyer => (
        <FlyerCover flyer={flyer} width={largeText ? undefined : halfWidth} />
      )}
    />
  );
}

function FlyerCover({
  flyer,
  width,
}: {
  flyer: FlyerItem;
  width?: number;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shortDay} = useDateFormats();
  const {title, pages} = flyer;
  return (
    <Panel
      style={{width}}
      onPress={() => navigation.navigate('FlyerViewer', {title, pages})}>
      <Picture url={pages[0]} aspectRatio={Math.SQRT1_2} />
      <View className="gap-1 p-3">
        <AppText kind="row">{title}</AppText>
        <AppText kind="small" tone="accent">
          {t('common.period', {
            from: shortDay(flyer.validFrom),
            to: shortDay(flyer.validTo),
          })}
        </AppText>
        <AppText kind="small" tone="muted">
          {t('flyers.pages', {count: pages.length})} ·{' '}
          {t('stores.count', {count: flyer.storeCount})}
        </AppText>
      </View>
    </Panel>
  );
}
