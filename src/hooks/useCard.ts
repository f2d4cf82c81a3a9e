import type {Card} from '../../domain/card';
import {selectCard} from '../features/memberSlice';
import {useFindCardQuery, useRefreshCardQuery} from '../services/cardApi';
import type {Loadable} from '../utils/loadable';
import {useLoadable} from './useLoadable';
import {useAppSelector} from './useRedux';

export function useCard(): Loadable<Card> {
  const card = useAppSelector(selectCard);
  const loadable = useLoadable(
    {data: card, syncedAt: null},
    useRefreshCardQuery(undefined, {skip: !card}),
  );
  // The card carries the server's own time of its sync.
  return {...loadable, syncedAt: card?.syncedAt ?? null};
}

/** Finds out whether someone who has signed in on this phone has a card. */
export function useCardLookUp(): Loadable<Card> {
  const {uid, card} = useAppSelector(state => state.member);
  const query = useFindCardQuery(undefined, {skip: !uid || card !== null});
  return useLoadable({data: card, syncedAt: null}, query);
}
