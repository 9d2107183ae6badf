import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { API_PORT, API_URL } from './environment';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the dev entry as a user would. */
export class AppDriver {
  /** Each test has an account of its own. */
  readonly email = `grower-${randomUUID().slice(0, 8)}@example.com`;

  constructor(readonly page: Page) {}

  async openApp(): Promise<void> {
    await this.page.goto(`/?apiPort=${API_PORT}`);
  }

  /** Reloads once the database stand-in has been saved, which a phone does synchronously. */
  async restartApp(): Promise<void> {
    await this.page.evaluate(
      () =>
        new Promise<void>(resolve => {
          const request = indexedDB.open('canoplan-databases');
          request.onsuccess = () => {
            // A read waits for the earlier writes to its store.
            const store = request.result
              .transaction('files')
              .objectStore('files');
            store.count().onsuccess = () => resolve();
          };
        })
    );
    await this.openApp();
  }

  /** A string must equal the control's whole accessible name. */
  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Returns the topmost match, since covered screens stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async pressControl(
    name: string | RegExp,
    role: Role = 'button'
  ): Promise<void> {
    await this.getControl(name, role).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  /** Presses a control that opens the file dialog, and picks `file`. */
  async pickFile(
    controlName: string,
    file: { name: string; mimeType: string; buffer: Buffer }
  ): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl(controlName);
    await (await fileChooser).setFiles(file);
  }

  async scrollToHeading(name: string): Promise<void> {
    await this.getControl(name, 'heading').evaluate(element =>
      element.scrollIntoView()
    );
  }

  async runDevAction(label: string): Promise<void> {
    // Dispatched events also reach the menu while a modal covers it.
    await this.page
      .getByLabel('Dev menu', { exact: true })
      .dispatchEvent('click');
    const menu = this.page.getByTestId('dev-menu');
    await menu.getByLabel(label, { exact: true }).dispatchEvent('click');
    await expect(menu).toBeHidden({ timeout: 90_000 });
  }

  async requestSignInCode(): Promise<string> {
    await this.fillField('Email', this.email);
    await this.pressControl('Send code');
    await expect(this.getText('Check your inbox')).toBeVisible();
    const response = await this.page.request.get(
      `${API_URL}/dev/inbox/latest-code`,
      { params: { email: this.email } }
    );
    return (await response.json()).code;
  }

  /** Goes from a fresh install to the paywall. */
  async signIn(): Promise<void> {
    await this.openApp();
    await this.pressControl('I am 18 or older');
    await this.fillField('6-digit code', await this.requestSignInCode());
  }

  /** Goes from a fresh install to the empty grow list, with a Premium trial. */
  async startTrial(): Promise<void> {
    await this.signIn();
    await this.pressControl('Start 7-day free trial');
    await expect(this.getText('Nothing growing yet')).toBeVisible();
  }

  async startWithSampleGrows(): Promise<void> {
    await this.startTrial();
    await this.runDevAction('Load sample grows');
    await expect(this.getText('Main tent')).toBeVisible();
  }

  /** Creates a grow with the editor's defaults, from the empty grow list. */
  async createFirstGrow(name: string): Promise<void> {
    await this.pressControl('Create your first grow');
    await this.fillField('Name', name);
    await this.pressControl('Create grow');
  }

  /** Opens a grow from the grow list, on one of its sections. */
  async openGrow(name: string, section = 'Today'): Promise<void> {
    await this.pressControl(new RegExp(`^${name}`));
    await expect(this.getControl('Grow options')).toBeVisible();
    await this.pressControl(section, 'tab');
  }
}
