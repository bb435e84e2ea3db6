import { readFile } from 'node:fs/promises';
import { CONDITIONS } from '../../../domain/conditions.js';
import { ANGLES } from '../../../domain/photos.js';
import { PRACTITIONER } from '../../support/records.js';

/** Operates the app by role and accessible name, and counts the taps. */
export class AppDriver {
  tapCount = 0;

  constructor(page) {
    this.page = page;
  }

  /** An open sheet comes last in the document, so its controls win over those beneath it. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getField(label) {
    return this.getControl(label, 'textbox');
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getImages(name) {
    return this.page.getByRole('img', { name, exact: true });
  }

  getChoice(groupName, name) {
    return this.getControl(groupName, 'radiogroup').getByRole('radio', { name, exact: true });
  }

  async tapLocator(locator) {
    this.tapCount += 1;
    await locator.click();
  }

  tapControl(name, role) {
    return this.tapLocator(this.getControl(name, role));
  }

  pickChoice(groupName, name) {
    return this.tapLocator(this.getChoice(groupName, name));
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async submitSignIn({ email, password } = PRACTITIONER) {
    await this.fillFields({ Email: email, Password: password });
    await this.tapControl('Sign in');
  }

  /** Signs in, waits for the first sync, and then opens `path` if one is given. */
  async signIn(path) {
    await this.page.goto('/');
    await this.submitSignIn();
    await this.getControl('Sync: Up to date').waitFor();
    if (path) await this.page.goto(path);
  }

  /** Picks the option at each of `optionIndexes` in consecutive questions. */
  async answerQuestions(optionIndexes) {
    for (const [questionIndex, optionIndex] of optionIndexes.entries()) {
      await this.tapLocator(
        this.page.getByRole('radiogroup').nth(questionIndex).getByRole('radio').nth(optionIndex),
      );
    }
  }

  async rateConditions(severitiesByLabel = {}) {
    for (const { label } of Object.values(CONDITIONS)) {
      await this.pickChoice(label, severitiesByLabel[label] ?? 'None');
    }
  }

  async takeThreePhotos() {
    await this.tapControl('Take photos');
    for (const angle of Object.keys(ANGLES)) await this.tapControl(`Take ${angle} photo`);
    await this.getControl('Add close-ups').waitFor();
  }

  /** Picks files from the library, and waits for the import to end. */
  async importFiles(buffersByName) {
    const files = Object.entries(buffersByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: `image/${name.split('.').at(-1)}`,
    }));
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl('Choose from library'),
    ]);
    await chooser.setFiles(files);
    await this.getControl('Choose from library').click({ trial: true, timeout: 120_000 });
  }

  /** Taps a button that shares a file, and returns `{name, bytes}`. */
  async shareFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapControl(buttonName),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async emailReport() {
    await this.tapControl('Email to client');
    await this.tapControl('Send');
  }

  async dragHorizontally(locator, distance, stepCount = 10) {
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.move(x + width / 2, y + height / 3);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distance, y + height / 3, { steps: stepCount });
    await this.page.mouse.up();
  }

  setVisibility(visibilityState) {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
