import {useServices} from '../context/servicesContext';
import {preferencesChanged} from '../features/preferencesSlice';
import {phoneApi, useStepsQuery, type StepReading} from '../services/phoneApi';
import {useToday} from './useClock';
import {useAppDispatch, useAppSelector} from './useRedux';

const NO_ACCESS: StepReading = {access: 'denied', pastDays: [], stepsToday: 0};

interface Steps {
  /** Undefined until the health store has answered. */
  reading: StepReading | undefined;
  readAt: number | undefined;
}

export function useSteps({repeatEvery = 0} = {}): Steps {
  const linked = useAppSelector(state => state.preferences.healthLinked);
  const query = useStepsQuery(useToday(), {
    skip: !linked,
    pollingInterval: repeatEvery,
    skipPollingIfUnfocused: true,
  });
  return {
    reading: linked && !query.isError ? query.currentData : NO_ACCESS,
    readAt: query.fulfilledTimeStamp,
  };
}

/** Turns the health link on and shows the system's prompt. */
export function useConnectHealth(): () => Promise<void> {
  const {steps} = useServices();
  const dispatch = useAppDispatch();
  const today = useToday();
  // Not a cache tag, whose refetch would wait for every hanging request.
  const readSteps = phoneApi.usePrefetch('steps', {force: true});
  return async () => {
    await steps.requestAccess();
    dispatch(preferencesChanged({healthLinked: true}));
    readSteps(today);
  };
}
