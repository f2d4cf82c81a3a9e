import type {CrashReporter} from '../../src/device';

export class FakeCrashReporter implements CrashReporter {
  reports: Error[] = [];

  report(error: Error) {
    this.reports.push(error);
  }
}
