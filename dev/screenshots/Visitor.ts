import type {i18n} from 'i18next';
import path from 'node:path';
import type {Locator, Page} from 'playwright-core';
import {translator, type Language} from '../../src/locales';
import type {Client} from '../backend/client';
import type {PhoneState} from '../device/FakePhone';

const ANIMATION_TIME = 600;

/** Uses the preview as a shopper would, by the names of its controls, and takes pictures. */
export class Visitor {
  readonly t: i18n['t'];

  constructor(
    readonly page: Page,
    private readonly client: Client,
    private readonly folder: string,
    language: Language,
  ) {
    this.t = translator(language).t;
  }

  /** The last match belongs to the topmost screen or sheet. */
  button(name: string): Locator {
    return this.page.getByRole('button', {name}).last();
  }

  tap(name: string): Promise<void> {
    return this.button(name).click();
  }

  back(): Promise<void> {
    return this.page
      .getByRole('button', {name: this.t('common.back'), exact: true})
      .last()
      .click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByLabel(this.t('tabs.named', {name})).click();
  }

  openMenu(): Promise<void> {
    return this.page
      .getByRole('button', {name: this.t('common.menu'), exact: true})
      .click();
  }

  async openFromMenu(name: string): Promise<void> {
    await this.openMenu();
    await this.page.getByRole('navigation').getByRole('button', {name}).click();
  }

  fill(label: string, text: string): Promise<void> {
    return this.page
      .getByRole('textbox', {name: label, exact: true})
      .fill(text);
  }

  async askForCode(email: string): Promise<void> {
    await this.fill(this.t('signIn.email'), email);
    await this.tap(this.t('signIn.sendCode'));
    await this.page.getByText(this.t('signIn.codeTitle')).waitFor();
    await this.fill(this.t('signIn.code'), await this.client.newestCode(email));
  }

  async signIn(email: string): Promise<void> {
    await this.openFromMenu(this.t('join.SignIn.action'));
    await this.askForCode(email);
    await this.tap(this.t('signIn.verify'));
    await this.button(this.t('home.showCard')).click();
    await this.button(this.t('card.charge')).waitFor();
  }

  setPhone(change: Partial<PhoneState>): Promise<void> {
    return this.page.evaluate(
      state => window.standIns?.phone.set(state),
      change,
    );
  }

  async shoot(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_TIME);
    await this.page.getByRole('progressbar').first().waitFor({state: 'hidden'});
    await this.page.waitForFunction(() =>
      [...document.images].every(
        image => image.complete || image.loading === 'lazy',
      ),
    );
    await this.page.screenshot({path: path.join(this.folder, `${name}.png`)});
  }
}
