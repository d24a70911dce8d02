import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import {
  choose,
  happen,
  launch,
  loadEntry,
  quit,
  shows,
  systemBack,
  tab,
  tap,
  tapIn,
  type,
  wait,
} from './entry-driver';
import record from './fixtures/inbox-record.json';
import { fakePhone } from './native/fake-phone';

// Metro compiles the stylesheet.
jest.mock('../global.css', () => ({}));

// With no Jest cache, the whole app is compiled while the test waits. That is why these share a file.
jest.setTimeout(10 * 60_000);

const IS_IOS = Platform.OS === 'ios';
const TODAY = 'Within reach today';
const QUEST = 'Ask for the table you actually want';
const QUEST_ID = 'ask-for-the-other-table';
const QUEST_LINK = `daresay://quest/${QUEST_ID}`;
const CHECK_IN = 'Looking back, how do you see it now?';

const phone = fakePhone();
const complaints = jest.spyOn(console, 'error');

beforeAll(loadEntry);
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-21T12:00') });
  phone.reset();
  complaints.mockClear();
});
afterEach(() => expect(complaints).not.toHaveBeenCalled());

const follow = (link) => happen(() => phone.sendLink(link));
const hasHeading = (name) => screen.queryByRole('heading', { name }) !== null;
// A sheet is a window of its own, and shows also when its screen is hidden.
const hasSheet = () => screen.UNSAFE_queryByType('Modal') !== null;

async function onboard() {
  await launch();
  await tap('Next', 'Next', 'Next', 'I understand', 'Begin');
}

async function whileAway(change) {
  await happen(() => phone.setAppState('background'));
  await happen(change);
  await happen(() => phone.setAppState('active'));
}

async function relaunch(link = null) {
  await quit();
  phone.system.launchLink = link;
  await launch();
}

async function writeFear() {
  await follow(QUEST_LINK);
  await tap('Log attempt');
  await type('Feared outcome', "They'll sigh");
  await choose('Fear level', '8');
}

async function goIn() {
  await writeFear();
  await tap("I'm going in");
}

async function saveOutcome() {
  await tap('How did it go?');
  await choose('Outcome', 'No');
  await choose('Actual discomfort', '3');
  await tap('Save');
}

async function setReminder(label = 'Set for 18:00') {
  await tab('Settings');
  await tap(/^Daily reminder/, label);
}

it('takes a fresh install through an attempt and every tab, with reminders refused', async () => {
  phone.notifications.allows = false;
  await onboard();
  await setReminder();
  expect(shows('Reminders are off')).toBe(true);

  await goIn();
  await saveOutcome();
  expect(shows('+35 XP')).toBe(true);
  await tap('Back to Today');
  await tab('Quests', 'Log', 'Settings', 'Progress');
  expect(shows('35 XP · 15 to level 2')).toBe(true);
  expect(phone.notifications.scheduled.size).toBe(0);
  expect(
    IS_IOS
      ? phone.iosWidgets.timeline[0].props.face.stamps
      : phone.androidGlance.updateWidget.mock.lastCall[0]
  ).toContain('Stamped today · 1 stamp');
});

it("steps through the loop by the system's Back, and loses no word", async () => {
  await onboard();
  await writeFear();
  await tap('I already did it');
  await systemBack();
  expect(screen.getByDisplayValue("They'll sigh")).toBeOnTheScreen();
  await systemBack();
  expect(hasHeading(QUEST)).toBe(true);

  await tap('Log attempt', "I'm going in", 'How did it go?');
  expect(shows(/They'll sigh/)).toBe(true);
  await systemBack();
  await saveOutcome();
  await systemBack();
  expect(shows(TODAY)).toBe(true);
  expect(await systemBack()).toBe('left');
});

it('follows a change of zone with the app left open, though Date stays behind', async () => {
  const reminder = () => {
    const [first] = phone.notifications.scheduled.values();
    return `${first.identifier} ${new Date(first.trigger.timestamp).toISOString()}`;
  };
  // Still the 21st in any zone from UTC-10 to UTC+13, and the 22nd where the person lands.
  jest.setSystemTime(Date.parse('2027-01-21T10:05Z'));
  phone.system.uses24hourClock = false;
  await onboard();
  await setReminder('Set for 6:00 pm');
  await tab('Today');

  await whileAway(() => (phone.system.timeZone = 'Pacific/Kiritimati'));
  expect(shows(/Friday 22 January/)).toBe(true);
  expect(reminder()).toBe('daily:2027-01-22 2027-01-22T04:00:00.000Z');
  if (IS_IOS) {
    expect(phone.iosWidgets.timeline[1].timestamp).toBe(
      Date.parse('2027-01-22T10:00Z')
    );
  }

  await goIn();
  expect(shows(/12:05 am/)).toBe(true);
  await saveOutcome();
  await tap('Back to Today');
  jest.setSystemTime(Date.parse('2027-01-22T09:59Z'));
  await wait(59_000);
  expect(shows(/Friday 22 January/)).toBe(true);
  await wait(1_000);
  expect(shows(/Saturday 23 January/)).toBe(true);
  await tab('Progress');
  expect(screen.getByRole('button', { name: /stamped/ })).toHaveAccessibleName(
    '22 January 2027, stamped'
  );
});

describe('a reminder', () => {
  async function awayUntil(time) {
    await quit();
    jest.setSystemTime(new Date(time));
    phone.notifications.deliverDue();
  }

  it('leaves the tray with the attempt, and its nudge opens Check-in from a cold start', async () => {
    await onboard();
    await setReminder();
    await awayUntil('2027-01-21T18:30');
    await launch();
    await goIn();
    expect(phone.notifications.tray.size).toBe(1);
    await saveOutcome();
    expect(phone.notifications.tray.size).toBe(0);

    await awayUntil('2027-01-22T18:30');
    phone.notifications.tap('check-in:2027-01-22');
    await launch();
    expect(shows(CHECK_IN)).toBe(true);
    await systemBack();
    expect(shows(TODAY)).toBe(true);

    await relaunch();
    expect(shows(CHECK_IN)).toBe(false);
  });

  it('tapped with a sheet open, closes it and shows Today', async () => {
    await onboard();
    await setReminder();
    await tap(/^Daily reminder/);
    await whileAway(() => {
      jest.setSystemTime(new Date('2027-01-21T18:30'));
      phone.notifications.deliverDue();
      phone.notifications.tap('daily:2027-01-21');
    });
    expect([shows(TODAY), hasSheet()]).toEqual([true, false]);
  });
});

describe('a link', () => {
  const HEADINGS = {
    'daresay://current': QUEST,
    [QUEST_LINK]: QUEST,
    'daresay://quick-log': 'Log this attempt?',
    [`daresay://quick-log?outcome=yes&quest=${QUEST_ID}`]: 'Log this attempt?',
  };

  /** Whether the link's screen shows, whether Back then shows Today, and what Back does there. */
  async function backFrom(link) {
    const isShown = hasHeading(HEADINGS[link]);
    await systemBack();
    return [link, isShown, shows(TODAY), await systemBack()];
  }

  it('opens its screen once, over Today and with no sheet, however often it comes', async () => {
    await onboard();
    await goIn();
    for (const link of Object.keys(HEADINGS)) {
      await tab('Settings');
      await tap(/^Daily reminder/);
      expect(hasSheet()).toBe(true);
      await follow(link);
      await follow(link);
      expect(hasSheet()).toBe(false);
      expect(await backFrom(link)).toEqual([link, true, true, 'left']);
    }
  });

  it('does the same from a cold start', async () => {
    await onboard();
    await goIn();
    for (const link of Object.keys(HEADINGS)) {
      await relaunch(link);
      expect(await backFrom(link)).toEqual([link, true, true, 'left']);
    }
  });

  it('leaves a half-written form for Today, and keeps its words', async () => {
    await onboard();
    await writeFear();
    await tap('I already did it');
    await follow('daresay://');
    expect([shows(TODAY), await systemBack()]).toEqual([true, 'left']);
    await follow(QUEST_LINK);
    await tap('Log attempt');
    expect(screen.getByDisplayValue("They'll sigh")).toBeOnTheScreen();
  });

  it('that is malformed finds nothing, and never leaves the app', async () => {
    await onboard();
    for (const path of ['//example.invalid', 'quest/%E0%A4%A', 'quest/none']) {
      await follow(`daresay://${path}`);
      expect([path, hasHeading('Not found')]).toEqual([path, true]);
    }
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  async function expectEveryLinkToStayOn(text) {
    const links = [
      'daresay://',
      'daresay://check-in',
      ...Object.keys(HEADINGS),
    ];
    for (const link of links) {
      for (const open of [relaunch, follow]) {
        await open(link);
        expect([link, shows(text), await systemBack()]).toEqual([
          link,
          true,
          'left',
        ]);
      }
    }
  }

  it('does not pass onboarding', async () => {
    await launch();
    await expectEveryLinkToStayOn('Next');
  });

  it('does not pass recovery', async () => {
    await onboard();
    await happen(() => phone.setAppState('background'));
    for (const file of phone.mmkvFiles()) {
      file.getAllKeys().forEach((key) => file.set(key, '{"cut'));
    }
    await expectEveryLinkToStayOn("Your journal didn't open");
  });
});

describe('a backup', () => {
  it('that is cancelled in a sheet or picker is neither claimed nor complained of', async () => {
    await onboard();
    await tab('Settings');
    phone.files.cancels = true;
    await tap(/^Export backup/, /^Import backup/);
    if (!IS_IOS) await tap(/^Save to a folder/);

    expect(phone.files.opened).toEqual([
      'share sheet',
      'document picker',
      ...(IS_IOS ? [] : ['folder picker']),
    ]);
    expect(shows(/a backup only if you saved or sent the file/)).toBe(true);
    expect(shows(/Last saved/)).toBe(false);
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
    expect([phone.files.saved(), hasSheet()]).toEqual([{}, false]);
  });

  it('that was shared stays in the cache until the next start', async () => {
    const copies = () =>
      Array.from(phone.files.disk.keys()).filter((uri) =>
        uri.endsWith('.json')
      );
    await onboard();
    await tab('Settings');
    await tap(/^Export backup/);
    await whileAway(() => {});
    expect(copies()).toHaveLength(1);
    await relaunch();
    expect(copies()).toEqual([]);
  });

  it('from the first release is imported, stored and exported whole', async () => {
    const text = readFileSync(
      require.resolve('./fixtures/format-1/backup.json'),
      'utf8'
    );
    phone.files.document = text;
    await onboard();
    await tab('Settings');
    await tap(/^Import backup/, 'Replace my data');

    await relaunch();
    await tab('Settings');
    await tap(IS_IOS ? /^Export backup/ : /^Save to a folder/);
    const exported = IS_IOS
      ? phone.files.shared[0].text
      : Object.values(phone.files.saved())[0];
    const { attempts, stamps, journalEntries } = JSON.parse(text);
    expect(JSON.parse(exported)).toMatchObject({
      attempts,
      stamps,
      journalEntries,
    });
  });
});

it('unlocks a pack that is paid for, and locks it again after a refund', async () => {
  await onboard();
  await tab('Settings');
  await tap(/^Packs and purchases/);
  phone.store.cancels = true;
  await tapIn('Career', 'Buy for £3.99');
  expect(shows('Owned')).toBe(false);

  phone.store.cancels = false;
  await tapIn('Career', 'Buy for £3.99');
  expect(shows('Owned')).toBe(true);
  expect(phone.store).toMatchObject({
    purchases: [{ productId: 'app.daresay.journal.career' }],
    finished: ['purchase-1'],
  });

  await whileAway(phone.store.refundAll);
  expect(shows('Owned')).toBe(false);
});

it('counts an attempt from the watch, or from the shortcut of Android, once', async () => {
  await onboard();
  await goIn();
  if (IS_IOS) {
    const { quest } = phone.watch.snapshot();
    const sent = {
      ...record,
      questId: quest.id,
      outcome: 'yes',
      tappedAt: new Date().toISOString(),
    };
    await happen(() => phone.watch.send(sent));
    await happen(() => phone.watch.send(sent));
    expect(phone.watch.inbox.size).toBe(0);
    expect(phone.watch.snapshot()).toMatchObject({
      quest: null,
      stampCount: 1,
    });
  } else {
    await follow('daresay://quick-log?outcome=yes');
    await tap('Log it');
  }
  expect(
    screen.getAllByRole('button', { name: /complete on phone/i })
  ).toHaveLength(1);
  await tab('Progress');
  expect(shows('20 XP · 30 to level 2')).toBe(true);
});

it("cannot load the other platform's views", () => {
  const views = IS_IOS ? '@expo/ui/jetpack-compose' : '@expo/ui/swift-ui';
  expect(() => jest.requireActual(views)).toThrow('has no native side');
});
