import type {StepDay} from './miles';
import {addDays, type JapanDate} from './time';

export const STEPS_PER_MILE = 2000;
export const MAX_STEP_MILES = 5;
const STEP_WINDOW_DAYS = 7;

export interface StepReport {
  date: JapanDate;
  steps: number;
}

export function milesForSteps(steps: number): number {
  return Math.min(MAX_STEP_MILES, Math.floor(steps / STEPS_PER_MILE));
}

/** Null once the day's cap is reached. */
export function stepsToNextMile(steps: number): number | null {
  return milesForSteps(steps) === MAX_STEP_MILES
    ? null
    : STEPS_PER_MILE - (steps % STEPS_PER_MILE);
}

/** The days that can be paid: the seven that end yesterday, oldest first. */
export function stepWindow(today: JapanDate): JapanDate[] {
  return Array.from({length: STEP_WINDOW_DAYS}, (_, index) =>
    addDays(today, index - STEP_WINDOW_DAYS),
  );
}

/** A day keeps its highest count, so a late watch adds miles and nothing takes them back. */
export function settleStepDay(
  report: StepReport,
  earlier: StepDay | undefined,
): {day: StepDay; milesDue: number} {
  const steps = Math.max(report.steps, earlier?.steps ?? 0);
  const paid = earlier?.milesAwarded ?? 0;
  const milesAwarded = Math.max(paid, milesForSteps(steps));
  return {
    day: {date: report.date, steps, milesAwarded},
    milesDue: milesAwarded - paid,
  };
}

/** The days on which the phone counts more steps than the server has heard of. */
export function unreportedDays(
  counted: StepReport[],
  known: StepDay[],
): StepReport[] {
  return counted.filter(
    ({date, steps}) =>
      steps > (known.find(day => day.date === date)?.steps ?? 0),
  );
}

/** From 0 to 1, where 1 is the count that earns the day's cap. */
export function goalProgress(steps: number): number {
  return Math.min(1, steps / (STEPS_PER_MILE * MAX_STEP_MILES));
}
