import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from './index';
import {redactError} from './redactError';

export function createCrashReporter(): CrashReporter {
  // A build made without Google's config file has nowhere to report to.
  if (getApps().length === 0) {
    return {report: () => {}};
  }
  const crashlytics = getCrashlytics();

  // Crashlytics has just set its own handler for uncaught errors. Ours goes in front.
  const reportUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaught(redactError(error), isFatal),
  );

  return {report: error => recordError(crashlytics, redactError(error))};
}
