import {useCallback, useEffect, type ReactNode} from 'react';
import {ToastCard} from '../components/ToastCard';
import {useServices} from '../context/servicesContext';
import type {PushMessage} from '../device';
import {
  bannerDismissed,
  pushArrived,
  unlockKeyReceived,
} from '../features/pushSlice';
import {useAppDispatch, useAppSelector} from '../hooks/useRedux';
import {placeOfItem, placeOfLink} from './links';
import type {Navigator} from './routes';

const BARCODE_SCREENS = ['Card', 'CouponDetail'];

interface Props {
  /** It must be ready. Until then, the services keep what started the app. */
  navigator: Navigator;
  screen: string;
}

/** Takes links and pushes to their screens, and shows the banner of a push that arrives. */
export function Arrivals({navigator, screen}: Props): ReactNode {
  const {links, push} = useServices();
  const dispatch = useAppDispatch();
  const banner = useAppSelector(state => state.push.banners.at(0));

  const open = useCallback(
    ({target}: PushMessage) => {
      if (target.unlockKey) {
        dispatch(
          unlockKeyReceived({
            couponId: target.itemId,
            unlockKey: target.unlockKey,
          }),
        );
      }
      navigator.navigate('Main', placeOfItem(target));
    },
    [dispatch, navigator],
  );

  useEffect(() => push.onOpen(open), [push, open]);
  useEffect(
    () => push.onReceive(message => dispatch(pushArrived(message))),
    [push, dispatch],
  );
  useEffect(
    () =>
      links.onLink(url => {
        const place = placeOfLink(url);
        if (place) {
          navigator.navigate('Main', place);
        }
      }),
    [links, navigator],
  );

  // The banner waits while a barcode may be showing. It has no time limit,
  // because it is the only way to a pushOnly coupon.
  if (!banner || BARCODE_SCREENS.includes(screen)) {
    return null;
  }
  const dismiss = (): void => {
    dispatch(bannerDismissed());
  };
  const onPress = (): void => {
    dismiss();
    open(banner);
  };
  return (
    <ToastCard
      message={{
        tone: 'accent',
        title: banner.title,
        detail: banner.body,
        onPress,
      }}
      onDismiss={dismiss}
    />
  );
}
