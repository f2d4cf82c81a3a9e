import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {selectIsMember} from '../features/memberSlice';
import {useAppSelector} from './useRedux';

const OPENED_BY_PUSH_OR_LINK = ['CouponDetail', 'NewsDetail'];

/** Once there is a card, goes back to the item that needed it, or else to the given tab. */
export function useLeaveSignIn(tab: 'Home' | 'Card'): void {
  const navigation = useNavigation();
  const isMember = useAppSelector(selectIsMember);
  const focused = useIsFocused();

  useEffect(() => {
    if (!isMember || !focused) {
      return;
    }
    const cameFrom = navigation.getState()?.routes.at(-2)?.name ?? '';
    if (OPENED_BY_PUSH_OR_LINK.includes(cameFrom)) {
      navigation.goBack();
    } else {
      navigation.navigate('Tabs', {screen: tab}, {pop: true});
    }
  }, [isMember, focused, navigation, tab]);
}
