import {useEffect, useEffectEvent} from 'react';
import {unreportedDays} from '../../domain/steps';
import {useAwardStepMilesMutation} from '../services/milesApi';
import {useMiles} from './useMiles';
import {useSteps} from './useSteps';

/** Reports past days' steps each time that the health store is read, as on every open. */
export function useStepAwards(): void {
  const summary = useMiles().data;
  const {reading, readAt} = useSteps();
  const [award] = useAwardStepMilesMutation();

  const report = useEffectEvent(() => {
    const days = unreportedDays(
      reading?.pastDays ?? [],
      summary?.stepDays ?? [],
    );
    if (days.length > 0) {
      award({days});
    }
  });

  const hasSummary = summary !== null;
  useEffect(() => {
    if (hasSummary && readAt) {
      report();
    }
  }, [hasSummary, readAt]);
}
