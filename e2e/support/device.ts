import { type BrowserContext, expect, type Page, type WebSocketRoute } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { installTapSpacing } from './tapSpacing';

/** One installation of the app: a browser context with its own storage. */
export class Device {
  page: Page;
  readonly consoleErrors: string[] = [];
  private isApiReachable = true;
  private readonly sockets: WebSocketRoute[] = [];
  private requestBarrier = Promise.resolve();

  constructor(
    private readonly context: BrowserContext,
    private readonly apiUrl: string,
  ) {}

  async installApp(textSize: string) {
    await this.context.addInitScript(
      ([apiUrl, preferences]) => {
        localStorage.setItem('dev:apiUrl', apiUrl);
        localStorage['persist:state'] ??= JSON.stringify({ preferences });
      },
      [
        this.apiUrl,
        JSON.stringify({ themeMode: 'system', textSize, gradeId: null, squadId: null }),
      ],
    );
    await this.context.addInitScript(installTapSpacing);
    await this.context.route(`${this.apiUrl}/**`, async route => {
      await this.requestBarrier;
      await (this.isApiReachable ? route.continue() : route.abort());
    });
    await this.context.routeWebSocket('**/ws', socket => {
      this.sockets.push(socket);
      return this.isApiReachable ? socket.connectToServer() : socket.close();
    });
  }

  /** Starts the app. If it is running, this kills it first. */
  async launchApp(route = '/') {
    await this.page?.close();
    this.sockets.length = 0;
    this.page = await this.context.newPage();
    this.page.on('pageerror', error => this.consoleErrors.push(error.stack ?? error.message));
    this.page.on('console', message => {
      // The browser itself logs each refused or aborted request.
      if (
        message.type() === 'error' &&
        !/^(Failed to load resource|WebSocket connection to)/.test(message.text())
      ) {
        this.consoleErrors.push(message.text());
      }
    });
    await this.page.goto(process.env.E2E_PREVIEW_ORIGIN + route);
    await this.setOnline(this.isApiReachable);
  }

  setApiReachable(isReachable: boolean) {
    this.isApiReachable = isReachable;
  }

  /** Switches airplane mode. The preview's own files stay reachable. */
  async setOnline(isOnline: boolean) {
    this.setApiReachable(isOnline);
    if (!isOnline) {
      await Promise.all(this.sockets.splice(0).map(socket => socket.close()));
    }
    await this.page.evaluate(value => window.fakeServices.network.setOnline(value), isOnline);
  }

  /** Holds every API request until the returned function is called. */
  holdRequests() {
    let releaseRequests: () => void;
    this.requestBarrier = new Promise(resolve => (releaseRequests = resolve));
    return releaseRequests;
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  async waitForStoredText(text: string) {
    await expect.poll(() => this.readStorage()).toContain(text);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Returns an answer button of the first open game that asks `question`. */
  getAnswer(name: string, question = 'Can you play?') {
    return this.page
      .getByRole('radiogroup', { name: question })
      .getByRole('radio', { name, exact: true, disabled: false })
      .first();
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  async pressSheetButton(name: string | RegExp) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async doubleTapButton(name: string | RegExp, position: { x: number; y: number }) {
    await this.page.evaluate(() => (window.allowsDoubleTap = true));
    await this.getButton(name).dblclick({ position, delay: 40 });
  }

  selectOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name }).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).click();
  }

  async submitCredentials(email: string, password: string) {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButton('Sign in');
  }

  async openSignIn() {
    await this.openTab('Me');
    await this.pressButton('Sign in');
  }

  async signIn(role: keyof typeof accounts) {
    await this.openSignIn();
    await this.submitCredentials(accounts[role].email, accounts[role].password);
    await expect(this.getText(accounts[role].name)).toBeVisible();
  }

  async signOut() {
    await this.openTab('Me');
    await this.pressButton('Sign out');
    await this.pressSheetButton('Sign out');
    await expect(this.getButton('Sign in')).toBeVisible();
  }
}
