import {Linking} from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type {StepReport} from '../../domain/steps';
import {DAY, startOfDay, type JapanDate} from '../../domain/time';
import type {StepAccess, StepService} from './index';

const STORE_PAGE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** False when Health Connect is absent, or too old to use. */
async function isInstalled(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function access(): Promise<StepAccess> {
  if (!(await isInstalled())) {
    return 'missing';
  }
  await initialize();
  const granted = await getGrantedPermissions();
  const readsSteps = granted.some(
    ({accessType, recordType}) =>
      accessType === 'read' && recordType === 'Steps',
  );
  return readsSteps ? 'granted' : 'denied';
}

// An aggregate counts a walk once, however many devices recorded it. It takes
// a call a day, because the grouped calls cut days in the phone's own zone.
async function readDay(date: JapanDate): Promise<StepReport> {
  const start = startOfDay(date);
  const total = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(start).toISOString(),
      endTime: new Date(start + DAY).toISOString(),
    },
  });
  return {date, steps: total.COUNT_TOTAL};
}

export const healthConnectSteps: StepService = {
  access,
  async requestAccess() {
    if ((await access()) === 'denied') {
      await requestPermission([{accessType: 'read', recordType: 'Steps'}]);
    }
    return access();
  },
  async readDays(dates) {
    await initialize();
    return Promise.all(dates.map(readDay));
  },
  async openSettings() {
    if (await isInstalled()) {
      openHealthConnectSettings();
    } else {
      await Linking.openURL(STORE_PAGE_URL);
    }
  },
};
