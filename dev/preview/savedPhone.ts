import {NEW_PHONE, type PhoneState} from '../device/FakePhone';

/** The panel and the framed app share the phone's state through this key. */
const PHONE_KEY = 'preview:phone';

export function readPhone(): PhoneState {
  return {...NEW_PHONE, ...JSON.parse(localStorage.getItem(PHONE_KEY) ?? '{}')};
}

export function savePhone(state: PhoneState): void {
  localStorage.setItem(PHONE_KEY, JSON.stringify(state));
}

/** Hears of saves made by the other frame. */
export function onPhoneSaved(handler: (state: PhoneState) => void): () => void {
  const listener = ({key}: StorageEvent): void => {
    if (key === PHONE_KEY) {
      handler(readPhone());
    }
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
