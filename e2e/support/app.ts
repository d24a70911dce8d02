import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

/** The app as a person meets it: by roles, names and visible words. */
export class App {
  constructor(page) {
    this.page = page;
  }

  role = (role, name, within = this.page) =>
    within.getByRole(role, { name, exact: true });
  button = (name, within) => this.role('button', name, within);
  field = (name) => this.role('textbox', name);
  radio = (group, name) =>
    this.role('radio', String(name), this.role('radiogroup', group));
  text = (words) => this.page.getByText(words).filter({ visible: true });
  suggestions = () =>
    this.role('group', 'Within reach today').getByRole('button');

  tap = (name, within) => this.button(name, within).click();
  type = (name, text) => this.field(name).fill(text);
  choose = (group, name) => this.radio(group, name).click();

  async tab(...names) {
    for (const name of names) await this.role('tab', name).click();
  }

  async select(label, option) {
    await this.tap(new RegExp(`^${label.replace('?', '\\?')}:`));
    await this.choose(label, option);
  }

  async sees(...texts) {
    for (const words of texts)
      await expect(this.text(words).first()).toBeVisible();
  }

  seesNo = (words) => expect(this.text(words)).toHaveCount(0);

  /** A cold start, as after a kill. */
  async open(path = '/') {
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Works the stand-in phone from outside the app. */
  phone = async (work, input) =>
    (await this.page.evaluateHandle(() => window.preview.phone)).evaluate(
      work,
      input
    );
  world = (key) => this.phone((phone, key) => phone.world.getState()[key], key);
  setWorld = (change) =>
    this.phone((phone, change) => phone.world.setState(change), change);
  passDays = (days) => this.phone((phone, days) => phone.passDays(days), days);

  async readCards() {
    for (let card = 0; card < 3; card++) await this.tap('Next');
    await this.tap('I understand');
  }

  async onboard() {
    await this.open();
    await this.readCards();
    await this.tap('Begin');
    await this.sees('Within reach today');
  }

  async loadSample(size, seed) {
    await this.open();
    await this.page.evaluate(
      ([size, seed]) => window.preview.storeSample(size, seed),
      [size, seed]
    );
    await this.open();
  }

  async fillFear({ fear = 8, fearText = "They'll laugh" } = {}) {
    await this.type('Feared outcome', fearText);
    await this.choose('Fear level', fear);
  }

  async fillOutcome({ outcome = 'No', felt = 3, verdict, day } = {}) {
    await this.choose('Outcome', outcome);
    if (verdict) await this.choose('Did what you feared happen?', verdict);
    if (outcome !== "Didn't happen")
      await this.choose('Actual discomfort', felt);
    if (day) await this.select('When was it?', day);
  }

  async fillAttempt(quest, answers) {
    await this.open(`/attempt/${quest.id}`);
    await this.fillFear(answers);
    await this.tap('I already did it');
    await this.fillOutcome(answers);
  }

  async log(quest, answers) {
    await this.fillAttempt(quest, answers);
    await this.tap('Save');
    await this.tap('Back to Today');
  }

  async goIn(quest, answers) {
    await this.open(`/attempt/${quest.id}`);
    await this.fillFear(answers);
    await this.tap("I'm going in");
    await this.sees('Within reach today');
  }

  async createQuest(title) {
    await this.tab('Quests', 'Mine');
    await this.tap('Create a quest');
    await this.type('Title', title);
    await this.tap('Save quest');
  }

  async download(button) {
    const [file] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(button),
    ]);
    return readFile(await file.path(), 'utf8');
  }

  /** All that is stored, read the way a person can: from an exported backup. */
  async stored() {
    await this.open('/settings');
    const { exportedAt, ...backup } = JSON.parse(
      await this.download(/^Export backup/)
    );
    return backup;
  }

  async upload(button, text, mimeType = 'application/json') {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(button),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType,
      buffer: Buffer.from(text),
    });
  }

  /** Cuts short every stored value whose key holds `part`, then starts cold. */
  async damage(part) {
    await this.phone((phone) => phone.setInFront(false));
    await this.page.evaluate((part) => {
      for (const key of Object.keys(localStorage).filter((each) =>
        each.includes(part)
      )) {
        localStorage.setItem(key, localStorage.getItem(key).slice(0, -20));
      }
    }, part);
    await this.open();
  }
}
