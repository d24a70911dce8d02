import { formatTime, localDate } from '@/domain/calendar/dates';

const mockSystem = {};
jest.mock('expo-localization', () => ({ getCalendars: () => [mockSystem] }));

const NOW = '2027-02-10T01:05:00.000Z';

// Node's Date stays in the machine's zone whatever `mockSystem` says, as Hermes's does.
function startIn(timeZone) {
  // A zoned date cannot extend Jest's fake Date, so it is loaded first.
  jest.useRealTimers();
  jest.resetModules();
  Object.assign(mockSystem, { timeZone, uses24hourClock: true });
  const { deviceClock } = jest.requireActual('./device-clock');
  jest.useFakeTimers({ now: Date.parse(NOW) });
  deviceClock.now();
  return deviceClock;
}

const shown = (clock) =>
  `${localDate(clock.now())} ${formatTime(NOW, clock.wallClock())}`;

it("follows the system's zone there and back, though Date does not", () => {
  const clock = startIn('Asia/Singapore');
  mockSystem.timeZone = 'America/Los_Angeles';
  expect(shown(clock)).toBe('2027-02-09 17:05');
  mockSystem.timeZone = 'Asia/Singapore';
  expect(shown(clock)).toBe('2027-02-10 09:05');
});

it.each(['GMT+05:30', 'GMT+0530'])('takes the unnamed zone %s', (timeZone) => {
  const clock = startIn('UTC');
  mockSystem.timeZone = timeZone;
  expect(shown(clock)).toBe('2027-02-10 06:35');
});

it('gives a plain Date, which needs no Intl, until the zone changes', () => {
  expect(startIn('Asia/Singapore').now()).not.toHaveProperty('timeZone');
});

it('keeps one wall clock until a setting changes', () => {
  const clock = startIn('UTC');
  const first = clock.wallClock();
  expect(clock.wallClock()).toBe(first);
  mockSystem.uses24hourClock = false;
  expect([first.uses12Hours, clock.wallClock().uses12Hours]).toEqual([
    false,
    true,
  ]);
});
