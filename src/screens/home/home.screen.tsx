import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {EmptyState} from '../../components/EmptyState';
import {FigureCard} from '../../components/FigureCard';
import {NoticeCard} from '../../components/NoticeCard';
import {NotLoaded} from '../../components/NotLoaded';
import {Page} from '../../components/Page';
import {SectionTitle} from '../../components/SectionTitle';
import {SyncBanner} from '../../components/SyncBanner';
import {useCard} from '../../hooks/useCard';
import {useMiles} from '../../hooks/useMiles';
import {useNews} from '../../hooks/useNews';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {figure, yen} from '../../utils/format';
import {CardTile} from './components/CardTile';
import {Tiles} from './components/Tiles';

const LATEST_NEWS_COUNT = 3;

export function HomeScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const news = useNews();
  const card = useCard();
  const miles = useMiles();
  const shown = card.data ? [news, card, miles] : [news];
  const refreshControl = usePullToRefresh(() =>
    Promise.all(shown.map(source => source.refresh())),
  );

  return (
    <Page refreshControl={refreshControl}>
      <CardTile />
      <SyncBanner source={shown.find(source => source.failure) ?? news} />
      {card.data && (
        <Columns>
          <FigureCard
            icon="wallet-outline"
            tone="good"
            label={t('card.balance')}
            value={yen(card.data.balanceYen)}
            onPress={() => navigation.navigate('Tabs', {screen: 'Card'})}
          />
          <FigureCard
            icon="trophy-outline"
            label={t('miles.balance')}
            value={miles.data && figure(miles.data.balance)}
            onPress={() => navigation.navigate('Tabs', {screen: 'Miles'})}
          />
        </Columns>
      )}
      <Tiles />
      <SectionTitle>{t('home.latestNews')}</SectionTitle>
      {!news.data && <NotLoaded source={news} shape="notices" />}
      {news.data?.length === 0 && (
        <EmptyState icon="bullhorn-outline" message={t('news.empty')} />
      )}
      {news.data?.slice(0, LATEST_NEWS_COUNT).map(item => (
        <NoticeCard
          key={item.id}
          item={item}
          onPress={() => navigation.navigate('NewsDetail', {newsId: item.id})}
        />
      ))}
    </Page>
  );
}
