import type {Profile} from '../../domain/profile';
import {selectIsMember} from '../features/memberSlice';
import {useProfileQuery} from '../services/profileApi';
import type {Loadable} from '../utils/loadable';
import {useLoadable} from './useLoadable';
import {useAppSelector} from './useRedux';

export function useProfile(): Loadable<Profile> {
  const saved = useAppSelector(state => state.profile);
  const isMember = useAppSelector(selectIsMember);
  return useLoadable(saved, useProfileQuery(undefined, {skip: !isMember}));
}
