import { readFileSync } from 'node:fs';

import { HELLO, TABLE } from './test';

const TABS = [
  'Today',
  'Quests',
  'Library',
  'Mine',
  'Packs',
  'Log',
  'Journal',
  'Progress',
  'Settings',
];

async function everyTab(app, visit) {
  for (const name of TABS) {
    await app.tab(name);
    await visit(name);
  }
}

async function everyPath(app, visit, paths) {
  for (const path of paths) {
    await app.open(path);
    await visit(path);
  }
}

async function everyTap(app, visit, buttons) {
  for (const button of buttons) {
    await app.button(button).first().click();
    await visit(`after ${button}`);
  }
}

/** Between them, these call `visit` on every screen, empty and full. */
export const TOURS = {
  async 'a new journal'(app, visit) {
    await everyPath(app, visit, ['/']);
    await everyTap(app, visit, [
      'Next',
      'Next',
      'Next',
      'I understand',
      /^Daily reminder/,
      'Cancel',
      'Begin',
    ]);
    await everyTab(app, visit);
    await everyPath(app, visit, [
      '/week',
      '/check-in',
      '/current',
      '/nowhere',
      '/pack/dating',
      '/quest-editor',
      '/privacy',
      '/journey/heard-at-work',
      `/quest/${HELLO.id}`,
    ]);
    await everyTap(app, visit, [
      'Set current',
      'Make smaller',
      'Rehearse it',
      'Back',
      'Log attempt',
      "I'm going in",
    ]);
    await everyPath(app, visit, ['/ask']);
    await everyTap(app, visit, [/Change$/]);
    await app.fillAttempt(TABLE);
    await everyTap(app, visit, [
      /^When was it/,
      'Cancel',
      'Add a journal note',
      'Save',
    ]);
  },

  async 'a full journal'(app, visit) {
    await app.loadSample(2_000);
    await everyTab(app, visit);
    await everyPath(app, visit, [
      '/week',
      '/check-in',
      '/day/2027-01-20',
      '/journey/first-words',
      '/quick-log',
      `/quest/${TABLE.id}`,
      `/history/${TABLE.id}`,
      '/journal/new',
    ]);
    await app.open('/log');
    await everyTap(app, visit, [
      /^Stat:/,
      'Cancel',
      /Feared/,
      'Delete attempt',
      'Cancel',
      'Edit',
    ]);
    await app.open(`/attempt/${TABLE.id}`);
    await app.fillOutcome({ outcome: "Didn't happen" });
    await visit("didn't happen");
    await everyTap(app, visit, ['Save']);
  },

  async 'evidence given back'(app, visit) {
    await app.loadSample(60);
    await app.tap(/^Check in on/);
    await app.page.getByRole('radio', { name: '1', exact: true }).click();
    await app.type('How you see it now', 'Nobody remembers it but me.');
    await everyTap(app, visit, [
      'Save',
      'Back to Today',
      'How did it go?',
      'Edit the fear',
      'Save the fear',
    ]);
    await app.fillOutcome({ verdict: 'Not at all', day: 'Today' });
    await everyTap(app, visit, ['Save', 'Back to Today']);
    await app.open(`/attempt/${TABLE.id}`);
    await app.role('group', 'Common fears').getByRole('button').first().click();
    await app.choose('Fear level', 7);
    await app.sees('Your evidence');
    await visit('your evidence');
    await app.passDays(9);
    await everyPath(app, visit, ['/']);

    for (const [tab, field] of [
      ['Log', 'Search your log'],
      ['Journal', 'Search your journal'],
    ]) {
      await app.tab(tab);
      for (const words of ['zebra', 'the']) {
        await app.type(field, words);
        await visit(`${tab}, searched for ${words}`);
      }
    }
    await everyTap(app, visit, [/\d:\d\d/, 'Edit']);
  },

  async 'purchases and trouble'(app, visit) {
    await app.onboard();
    await app.setWorld({ permission: 'denied', pendingPurchases: ['career'] });
    await app.phone((phone) => phone.services.billing.complete('dating'));
    await app.open('/store');
    await app.sees('Buy for £9.99');
    await visit('store');
    await app.setWorld({ storeMode: 'offline' });
    await app.open('/store');
    await app.tap('Restore purchases');
    await app.sees('Check your connection');
    await visit('store, offline');

    await app.open('/settings');
    await app.sees('Reminders are off');
    await everyTap(app, visit, ['Delete all data', 'Cancel']);
    await app.upload('Import backup', 'Not a backup');
    await app.sees("isn't a valid backup");
    await visit('invalid backup');
    await app.tap('Close');
    await app.upload(
      'Import backup',
      readFileSync('test/fixtures/format-1/backup.json')
    );
    await app.sees('Use this backup?');
    await visit('valid backup');
    await app.tap('Replace my data');
    await everyPath(app, visit, ['/', '/log']);
    await everyTap(app, visit, [/complete on phone/, 'Back']);
    await app.open('/day/2027-01-19');
    await everyTap(app, visit, [/later deadline/]);
    await app.damage(':attempts');
    await visit('recovery');
  },
};
