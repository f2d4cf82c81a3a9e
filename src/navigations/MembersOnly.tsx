import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {JoinPrompt} from '../components/JoinPrompt';
import {NotLoaded} from '../components/NotLoaded';
import {Page} from '../components/Page';
import {selectMembership} from '../features/memberSlice';
import {useCardLookUp} from '../hooks/useCard';
import {useAppSelector} from '../hooks/useRedux';

function MembersOnly({children}: PropsWithChildren): ReactNode {
  const cardLookUp = useCardLookUp();
  switch (useAppSelector(selectMembership)) {
    case 'member':
      return children;
    case 'guest':
      return <JoinPrompt step="SignIn" />;
    case 'unregistered':
      return <JoinPrompt step="Register" />;
    case 'unknown':
      return (
        <Page>
          <NotLoaded source={cardLookUp} shape="cards" />
        </Page>
      );
  }
}

/** A screen layout that shows its screen to members, and the next step to everyone else. */
export function membersOnly({children}: PropsWithChildren): ReactElement {
  return <MembersOnly>{children}</MembersOnly>;
}
