import {Linking} from 'react-native';
import HealthKit, {
  type HealthKitPermissions,
  type HealthStatusResult,
  type HealthValue,
} from 'react-native-health';
import type {StepReport} from '../../domain/steps';
import {DAY, MINUTE, startOfDay, type JapanDate} from '../../domain/time';
import type {StepAccess, StepService} from './index';

const HEALTH_APP_URL = 'x-apple-health://';

// The library's HealthStatusCode exists only in its types.
const NEVER_ASKED = 0;

const READ_STEPS: HealthKitPermissions = {
  permissions: {read: [HealthKit.Constants.Permissions.StepCount], write: []},
};

function answerOf<Result>(
  call: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) =>
      error
        ? reject(new Error('HealthKit gave an error', {cause: error}))
        : resolve(result),
    );
  });
}

function isAvailable(): Promise<boolean> {
  return answerOf(done => HealthKit.isAvailable(done));
}

async function access(): Promise<StepAccess> {
  if (!(await isAvailable())) {
    return 'missing';
  }
  const {permissions} = await answerOf<HealthStatusResult>(done =>
    HealthKit.getAuthStatus(READ_STEPS, done),
  );
  // HealthKit says whether its sheet was shown, but never what a reader was allowed.
  return permissions.read[0] === NEVER_ASKED ? 'denied' : 'granted';
}

async function readDay(date: JapanDate): Promise<StepReport> {
  const start = startOfDay(date);
  const totals = await answerOf<HealthValue[]>(done =>
    HealthKit.getDailyStepCountSamples(
      {
        startDate: new Date(start).toISOString(),
        // The end is inclusive: midnight itself would bring in the next day.
        endDate: new Date(start + DAY - 1).toISOString(),
        period: DAY / MINUTE,
        includeManuallyAdded: false,
      },
      done,
    ),
  );
  // Merging a phone's walk with a watch's leaves fractions of a step.
  return {date, steps: Math.round(totals[0]?.value ?? 0)};
}

export const healthKitSteps: StepService = {
  access,
  async requestAccess() {
    if (!(await isAvailable())) {
      return 'missing';
    }
    return answerOf(done => HealthKit.initHealthKit(READ_STEPS, done)).then(
      () => 'granted',
      () => 'denied',
    );
  },
  readDays: dates => Promise.all(dates.map(readDay)),
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
