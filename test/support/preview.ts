import {launchChromium} from '../../dev/chromium';
import {startMetro} from '../../dev/metro';
import {openPreview} from '../../dev/screenshots/openPreview';
import {Visitor} from '../../dev/screenshots/Visitor';
import {MINUTE} from '../../domain/time';
import {backend, clearBackend, client} from './backend';
import {makeMember} from './people';

/** Metro may have to build the whole app. */
export const PREVIEW_START_LIMIT = 10 * MINUTE;

/** A new member, looking at their card in a browser 320 wide. */
export async function startPreview() {
  await clearBackend();
  const [browser, metro, member] = await Promise.all([
    launchChromium(),
    startMetro(backend.ports),
    makeMember(),
  ]);
  const stop = () => Promise.all([browser.close(), metro.stop()]);
  const page = await openPreview(browser, backend.ports, {
    width: 320,
    theme: 'light',
    language: 'en',
  });
  const visitor = new Visitor(page, client, '', 'en');
  for (const button of ['Get started', 'Not now', 'Not now', 'Not now']) {
    await visitor.tap(button);
  }
  await visitor.signIn(member.email);
  return {page, visitor, member, stop};
}
