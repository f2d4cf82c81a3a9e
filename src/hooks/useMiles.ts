import {useMemo} from 'react';
import {summaryOn, type MilesSummary} from '../../domain/miles';
import {selectIsMember} from '../features/memberSlice';
import {useMilesQuery} from '../services/milesApi';
import type {Loadable} from '../utils/loadable';
import {useToday} from './useClock';
import {useLoadable} from './useLoadable';
import {useAppSelector} from './useRedux';

export function useMiles(): Loadable<MilesSummary> {
  const saved = useAppSelector(state => state.miles);
  const isMember = useAppSelector(selectIsMember);
  const today = useToday();
  const data = useMemo(
    () => saved.data && summaryOn(today, saved.data),
    [saved.data, today],
  );
  return useLoadable({...saved, data}, useMilesQuery(today, {skip: !isMember}));
}
