import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {NotLoaded} from '../../components/NotLoaded';
import {FormPage, Page} from '../../components/Page';
import {selectMembership} from '../../features/memberSlice';
import {useCardLookUp} from '../../hooks/useCard';
import {useLeaveSignIn} from '../../hooks/useLeaveSignIn';
import {useAppSelector} from '../../hooks/useRedux';
import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const membership = useAppSelector(selectMembership);
  const cardLookUp = useCardLookUp();
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);

  useLeaveSignIn('Home');
  useEffect(() => {
    if (membership === 'unregistered' && focused) {
      navigation.dispatch(StackActions.replace('Register'));
    }
  }, [membership, focused, navigation]);

  if (membership !== 'guest') {
    return (
      <Page>
        <NotLoaded source={cardLookUp} shape="cards" />
      </Page>
    );
  }
  return (
    <FormPage>
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={() => setCodeSent(false)} />
      ) : (
        <EmailStep
          email={email}
          onSent={address => {
            setEmail(address);
            setCodeSent(true);
          }}
        />
      )}
    </FormPage>
  );
}
