import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MileEntry, MilesSummary} from '../../../domain/miles';
import {EntryRow} from '../../components/EntryRow';
import type {IconName} from '../../components/Icon';
import {NotLoaded} from '../../components/NotLoaded';
import {Page} from '../../components/Page';
import {RowCard} from '../../components/RowCard';
import {SavedList} from '../../components/SavedList';
import {SectionTitle} from '../../components/SectionTitle';
import {useDateFormats} from '../../context/languageContext';
import {usePagedLoadable} from '../../hooks/useLoadable';
import {useMiles} from '../../hooks/useMiles';
import {useAppSelector} from '../../hooks/useRedux';
import {useMileHistoryInfiniteQuery} from '../../services/milesApi';
import {BalancePanel} from './components/BalancePanel';
import {CheckInPanel} from './components/CheckInPanel';
import {Rewards} from './components/Rewards';
import {StepsPanel} from './components/StepsPanel';

const ICONS: Record<MileEntry['source'], IconName> = {
  steps: 'walk',
  scratch: 'gesture-swipe-horizontal',
  checkin: 'map-marker-check-outline',
  reward: 'gift-outline',
};

export function MilesScreen(): ReactNode {
  const {t} = useTranslation();
  const {moment, shortDay} = useDateFormats();
  const miles = useMiles();
  const saved = useAppSelector(state => state.mileHistory);
  const history = usePagedLoadable(saved, useMileHistoryInfiniteQuery());

  if (!miles.data) {
    return (
      <Page>
        <NotLoaded source={miles} shape="cards" />
      </Page>
    );
  }
  return (
    <SavedList
      source={{
        ...history,
        syncedAt: miles.syncedAt,
        failure: miles.failure ?? history.failure,
        refresh: () => Promise.all([miles.refresh(), history.refresh()]),
      }}
      shape="rows"
      empty={{icon: 'trophy-outline', message: t('miles.empty')}}
      header={<Today summary={miles.data} />}
      renderItem={entry => (
        <EntryRow
          icon={ICONS[entry.source]}
          title={t(`miles.source.${entry.source}`, {
            date: shortDay(entry.refDate),
          })}
          detail={moment(entry.at)}
          delta={entry.delta}
        />
      )}
    />
  );
}

function Today({summary}: {summary: MilesSummary}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {balance, scratchPrize} = summary;
  return (
    <>
      <BalancePanel balance={balance} />
      <RowCard
        icon={scratchPrize === null ? 'creation' : 'check-circle-outline'}
        tone={scratchPrize === null ? 'caution' : 'good'}
        title={t('scratch.today')}
        detail={
          scratchPrize === null
            ? t('scratch.waiting')
            : t('scratch.played', {count: scratchPrize})
        }
        onPress={() => navigation.navigate('Scratch')}
      />
      <StepsPanel summary={summary} />
      <CheckInPanel
        key={summary.today}
        checkedInStoreIds={summary.checkedInStoreIds}
      />
      <Rewards balance={balance} />
      <SectionTitle>{t('common.history')}</SectionTitle>
    </>
  );
}
