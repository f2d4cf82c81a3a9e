import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/useRedux';
import {refreshOnReturn} from '../sync/refreshOnReturn';

const OnlineContext = createContext(true);

export function OnlineProvider({children}: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const online = useAppSelector(
    ({connection}) => connection.hasNetwork && connection.serverAnswers,
  );
  useEffect(() => dispatch(refreshOnReturn()), [dispatch]);
  return <OnlineContext value={online}>{children}</OnlineContext>;
}

/** False with no network, and also while the server does not answer. */
export function useOnline(): boolean {
  return useContext(OnlineContext);
}
