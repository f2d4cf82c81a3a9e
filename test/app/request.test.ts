import {signInWithCustomToken} from 'firebase/auth';
import {EMULATED_PROJECT, pointAtEmulators} from '../../dev/emulators';
import {LOOPBACK} from '../../dev/ports';
import {connectFirebase} from '../../src/device/firebase.service';
import {selectCard, signedIn, signedOut} from '../../src/features/memberSlice';
import {cardApi} from '../../src/services/cardApi';
import {makeStore} from '../../store';
import {network, newHandset} from '../support/app';
import {backend} from '../support/backend';
import {makeMember} from '../support/people';

// Signing out cancels running requests only as its last step, after the keychain and Firebase.
test('a reply that arrives half-way through signing out does not bring the card back', async () => {
  const member = await makeMember();
  const handset = newHandset();
  const firebase = pointAtEmulators(
    connectFirebase(EMULATED_PROJECT, handset.secureStorage, handset.id),
    LOOPBACK,
    backend.ports,
  );
  const store = makeStore({...handset, firebase});
  await signInWithCustomToken(firebase.auth, member.customToken);
  store.dispatch(signedIn(member.uid));
  const held = network.holdReplyTo('refreshCard');
  const request = store.dispatch(cardApi.endpoints.refreshCard.initiate());
  const deliverReply = await held;

  store.dispatch(signedOut());
  deliverReply();
  await request;

  expect(selectCard(store.getState())).toBeNull();
});
