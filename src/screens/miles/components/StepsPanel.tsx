import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MilesSummary} from '../../../../domain/miles';
import {
  MAX_STEP_MILES,
  milesForSteps,
  STEPS_PER_MILE,
  stepsToNextMile,
} from '../../../../domain/steps';
import {SECOND} from '../../../../domain/time';
import {AppText} from '../../../components/AppText';
import {Panel} from '../../../components/Panel';
import {useSteps} from '../../../hooks/useSteps';
import {ConnectHealth} from './ConnectHealth';
import {StepRing} from './StepRing';
import {WeekBars} from './WeekBars';

export function StepsPanel({summary}: {summary: MilesSummary}): ReactNode {
  const {t} = useTranslation();
  const {reading} = useSteps({repeatEvery: useIsFocused() ? 30 * SECOND : 0});
  const connected = !reading || reading.access === 'granted';
  return (
    <Panel shape="chart">
      <View className="gap-4 p-4">
        {connected ? (
          <TodaysSteps steps={reading?.stepsToday ?? 0} />
        ) : (
          <ConnectHealth missing={reading.access === 'missing'} />
        )}
        {(connected || summary.stepDays.length > 0) && (
          <WeekBars summary={summary} />
        )}
        <AppText kind="small" tone="muted">
          {t('steps.rule', {steps: STEPS_PER_MILE, max: MAX_STEP_MILES})}
        </AppText>
      </View>
    </Panel>
  );
}

function TodaysSteps({steps}: {steps: number}): ReactNode {
  const {t} = useTranslation();
  const toGo = stepsToNextMile(steps);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <StepRing steps={steps} />
      <View className="grow basis-24 gap-1">
        <AppText kind="capitals" tone="accent">
          {t('steps.today')}
        </AppText>
        <AppText kind="section">
          {toGo === null
            ? t('steps.goalReached')
            : t('steps.toNextMile', {count: toGo})}
        </AppText>
        <AppText kind="small" tone="muted">
          {t('steps.dueTomorrow', {count: milesForSteps(steps)})}
        </AppText>
      </View>
    </View>
  );
}
