import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AppState, FlatList, RefreshControl, ScrollView} from 'react-native';
import type {Handset} from './handset';
import {network} from './network';

type Name = string | RegExp;

export function button(name: Name) {
  return screen.findByRole('button', {name});
}

/** Waits until the button is there and enabled, as a person would. */
export async function tap(name: Name) {
  const target = await waitFor(() =>
    screen.getAllByRole('button', {name, disabled: false}).at(-1),
  );
  fireEvent.press(target);
}

export async function choose(
  role: 'radio' | 'checkbox' | 'switch',
  name: Name,
) {
  fireEvent.press(await screen.findByRole(role, {name}));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
}

export async function openFromMenu(name: string) {
  await tap('Menu');
  // The drawer unhides itself on the UI thread, which Jest does not have.
  const evenHidden = {includeHiddenElements: true};
  const menu = screen.getByLabelText('Main menu', evenHidden);
  fireEvent.press(within(menu).getByText(name, evenHidden));
}

/** Pulls the screen that was opened last. */
export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}

export function untilGone(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export function barcodeOf(value: string) {
  const caption = value.replace(
    /^(\d{4})(\d{4})(\d{4})(\d{4})$/,
    '$1 $2 $3 $4',
  );
  return screen.findByRole('img', {name: `Barcode ${caption}`});
}

export function goOffline({phone}: Handset) {
  network.drop();
  act(() => phone.set({connected: false}));
}

export function goOnline({phone}: Handset) {
  network.reset();
  act(() => phone.set({connected: true}));
}

const appStateListeners = new Set<(status: string) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

export function leaveApp() {
  act(() => appStateListeners.forEach(listener => listener('background')));
}

export function returnToApp() {
  act(() => appStateListeners.forEach(listener => listener('active')));
}

/** Moves the phone's clock, and not the server's. */
export function shiftPhoneClock(milliseconds: number) {
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + milliseconds);
}

/** With no layout under Jest, a list draws only its first rows until it is told its size. */
export function scrollToText(text: string) {
  const list = screen
    .UNSAFE_getAllByType(FlatList)
    .at(-1)
    .findByType(ScrollView);
  fireEvent(list, 'layout', {nativeEvent: {layout: {width: 390, height: 800}}});
  fireEvent(list, 'contentSizeChange', 390, 800);
  return screen.findByText(text);
}

export async function signOut() {
  await openFromMenu('Sign out');
  await tap('Yes, sign out');
}
