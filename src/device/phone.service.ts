import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {createBrightnessService} from './brightness.service';
import {createConnectivityService} from './connectivity.service';
import {DatePicker} from './datePicker.service';
import {Gradient} from './gradient.service';
import {healthConnectSteps} from './healthConnect.service';
import {healthKitSteps} from './healthKit.service';
import {HtmlView} from './htmlView.service';
import type {Services} from './index';
import {createLinkService} from './links.service';
import {createLocationService} from './location.service';
import {createSecureStorage} from './secureStorage.service';

type PhoneServices = Omit<
  Services,
  'config' | 'firebase' | 'push' | 'crashReporter'
>;

/** The bindings that need no setting and no server. */
export function createPhoneServices(): PhoneServices {
  return {
    storage: AsyncStorage,
    secureStorage: createSecureStorage(AsyncStorage),
    location: createLocationService(AsyncStorage),
    steps: Platform.OS === 'ios' ? healthKitSteps : healthConnectSteps,
    brightness: createBrightnessService(),
    links: createLinkService(),
    connectivity: createConnectivityService(),
    views: {Gradient, HtmlView, DatePicker},
  };
}
