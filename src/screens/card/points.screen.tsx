import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PointEntry} from '../../../domain/card';
import {Callout} from '../../components/Callout';
import {EntryRow} from '../../components/EntryRow';
import {FigureCard} from '../../components/FigureCard';
import type {IconName} from '../../components/Icon';
import {SavedList} from '../../components/SavedList';
import {SectionTitle} from '../../components/SectionTitle';
import {useDateFormats} from '../../context/languageContext';
import {useCard} from '../../hooks/useCard';
import {usePagedLoadable} from '../../hooks/useLoadable';
import {useAppSelector} from '../../hooks/useRedux';
import {usePointHistoryInfiniteQuery} from '../../services/cardApi';
import {figure} from '../../utils/format';
import {japanDate} from '../../../domain/time';

const ICONS: Record<PointEntry['reason'], IconName> = {
  purchase: 'basket-outline',
  use: 'tag-outline',
  expire: 'timer-sand-complete',
  adjust: 'tune-variant',
};

export function PointsScreen(): ReactNode {
  const {t} = useTranslation();
  const {day} = useDateFormats();
  const {data: card, failure, syncedAt, refresh} = useCard();
  const saved = useAppSelector(state => state.pointHistory);
  const history = usePagedLoadable(saved, usePointHistoryInfiniteQuery());

  return (
    <SavedList
      // The history is only as fresh as the card, whose sync brings new entries.
      source={{
        ...history,
        syncedAt,
        failure: history.failure ?? failure,
        refresh: history.failure ? history.refresh : refresh,
      }}
      shape="rows"
      empty={{icon: 'star-circle-outline', message: t('points.empty')}}
      header={
        <>
          <FigureCard
            icon="star-circle-outline"
            label={t('points.balance')}
            value={card && figure(card.pointBalance)}
          />
          {card?.pointsExpireOn && card.pointsExpiring > 0 ? (
            <Callout
              icon="timer-sand"
              tone="caution"
              title={t('points.expiring', {
                count: card.pointsExpiring,
                date: day(card.pointsExpireOn),
              })}
            />
          ) : null}
          <SectionTitle>{t('common.history')}</SectionTitle>
        </>
      }
      renderItem={entry => (
        <EntryRow
          icon={ICONS[entry.reason]}
          title={entry.storeName ?? t('common.appName')}
          detail={`${day(japanDate(entry.at))} · ${t(`points.reason.${entry.reason}`)}`}
          delta={entry.delta}
        />
      )}
    />
  );
}
