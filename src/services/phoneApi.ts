import type {Fix} from '../../domain/checkIn';
import {stepWindow, type StepReport} from '../../domain/steps';
import type {JapanDate} from '../../domain/time';
import type {Permission, StepAccess} from '../device';
import {nazunaApi} from '.';
import {fromPhone} from './request';

export interface StepReading {
  access: StepAccess;
  pastDays: StepReport[];
  stepsToday: number;
}

// As queries, these are read again when the shopper returns from the system's settings.
export const phoneApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    permission: build.query<Permission, 'location' | 'push'>({
      queryFn: fromPhone((name, services) => services[name].permission()),
    }),
    fix: build.query<Fix | null, void>({
      queryFn: fromPhone((_, {location}) => location.currentFix()),
    }),
    steps: build.query<StepReading, JapanDate>({
      queryFn: fromPhone(async (today, {steps}): Promise<StepReading> => {
        const access = await steps.access();
        if (access !== 'granted') {
          return {access, pastDays: [], stepsToday: 0};
        }
        const days = await steps.readDays([today, ...stepWindow(today)]);
        // On iOS a refusal looks exactly like a week without a step.
        const hasSteps = days.some(day => day.steps > 0);
        return {
          access: hasSteps ? 'granted' : 'denied',
          pastDays: days.slice(1),
          stepsToday: days[0].steps,
        };
      }),
    }),
  }),
});

export const {usePermissionQuery, useFixQuery, useStepsQuery} = phoneApi;
