import {Picker} from '@react-native-picker/picker';
import {fireEvent, screen} from '@testing-library/react-native';
import {PROFILE, signIn} from '../people';
import {choose, openTab, tap, type} from './actions';
import {launchAsGuest, signInAs} from './launch';

/** Someone who is signed in and has no profile, looking at the registration form. */
export async function openRegistration() {
  const person = await signIn();
  await launchAsGuest();
  await signInAs(person);
  await openTab('Card');
  await tap('Register');
  return person;
}

/** Fills every required field validly, but for the `changes`, which go by label. */
export async function fillProfile(changes: Record<string, string> = {}) {
  await tap('Prefecture');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', PROFILE.prefecture);
  await choose('radio', 'Female');
  const fields = {
    'Family name': PROFILE.familyName,
    'Given name': PROFILE.givenName,
    City: PROFILE.city,
    Postcode: PROFILE.postcode,
    'Street and building': PROFILE.street,
    Phone: PROFILE.phone,
    'Date of birth': PROFILE.birthDate,
    ...changes,
  };
  for (const [label, text] of Object.entries(fields)) {
    await type(label, text);
  }
}
