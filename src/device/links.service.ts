import {Linking} from 'react-native';
import type {LinkService} from './index';

export function createLinkService(): LinkService {
  let launchLinkTaken = false;

  return {
    // `canOpenURL` says no to any scheme that the native project does not list, so just try.
    open: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    onLink(handler) {
      if (!launchLinkTaken) {
        launchLinkTaken = true;
        Linking.getInitialURL().then(url => url && handler(url));
      }
      const subscription = Linking.addEventListener('url', ({url}) =>
        handler(url),
      );
      return () => subscription.remove();
    },
  };
}
