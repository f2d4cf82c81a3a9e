import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {CallInput} from '../../../../domain/calls';
import {
  CHECK_IN_RADIUS_METRES,
  checkInRefusal,
  isFresh,
  MAX_CHECK_INS_PER_DAY,
} from '../../../../domain/checkIn';
import {checkInTarget} from '../../../../domain/checkInTarget';
import {metresBetween} from '../../../../domain/distance';
import {SECOND} from '../../../../domain/time';
import {useOnline} from '../../../context/onlineContext';
import {usePhoneClock} from '../../../hooks/useClock';
import {useFix} from '../../../hooks/useFix';
import {useStores} from '../../../hooks/useStores';
import {distance} from '../../../utils/format';

type Chance =
  {obstacle: string} | {storeName: string; input: CallInput<'checkIn'>};

/** The store at which the shopper can check in now, or what stands in the way. */
export function useCheckInChance(checkedInStoreIds: string[]): Chance {
  const {t} = useTranslation();
  const online = useOnline();
  const stores = useStores();
  const {permission, fix, locating} = useFix({repeatEvery: 10 * SECOND});
  const fresh = usePhoneClock(now => fix !== null && isFresh(fix, now));
  const store = useMemo(
    () =>
      fix && stores.data && checkInTarget(stores.data, fix, checkedInStoreIds),
    [stores.data, fix, checkedInStoreIds],
  );

  if (checkedInStoreIds.length >= MAX_CHECK_INS_PER_DAY) {
    return {obstacle: t('failure.checkInLimit')};
  }
  if (!online) {
    return {obstacle: t('common.needsConnection')};
  }
  if (permission.status && permission.status !== 'granted') {
    return {obstacle: t('checkIn.locationOff')};
  }
  if (!fix || !fresh) {
    return {obstacle: t(locating ? 'checkIn.locating' : 'checkIn.noFix')};
  }
  if (!store) {
    return {
      obstacle: t(stores.fetching ? 'checkIn.locating' : 'checkIn.noStore'),
    };
  }

  const {lat, lng, accuracy} = fix;
  const metres = metresBetween(fix, store);
  // A store that is already checked in keeps its button, and the server says so on a tap.
  const refusal = checkInRefusal({
    storeId: store.id,
    metres,
    accuracy,
    checkedInStoreIds: [],
  });
  const mayBeInRange = metres - accuracy <= CHECK_IN_RADIUS_METRES;
  if (refusal === 'weakSignal' && mayBeInRange) {
    return {obstacle: t('failure.weakSignal')};
  }
  if (refusal) {
    return {
      obstacle: t('checkIn.tooFar', {
        name: store.name,
        distance: distance(metres),
        radius: CHECK_IN_RADIUS_METRES,
      }),
    };
  }

  return {
    storeName: store.name,
    input: {storeId: store.id, lat, lng, accuracy},
  };
}
