import * as fc from 'fast-check';

import { shiftDays } from '@/domain/calendar/dates';

import { layOutChart } from './chart-layout';

const datesOf = (dates, width) =>
  layOutChart(
    dates.map((date) => ({ date, fear: 5, felt: 2 })),
    width
  )
    .axisLabels.slice(3)
    .map((label) => label.text);

const mondays = (count) =>
  Array.from({ length: count }, (_, i) => shiftDays('2027-01-11', 7 * i));

it('names each month and day once, and thins the dates on a small phone', () => {
  expect(datesOf(mondays(6), 322)).toEqual([
    '11 Jan',
    '18',
    '25',
    '1 Feb',
    '8',
    '15',
  ]);
  expect(datesOf(mondays(12), 252)).toEqual([
    '25 Jan',
    '15 Feb',
    '8 Mar',
    '29',
  ]);
  expect(datesOf(['2026-01-05', '2027-01-21', '2027-01-21'], 322)).toEqual([
    '5 Jan',
    '21 Jan',
  ]);
});

it('no label is clipped, or touches another label or a line', () => {
  const rating = fc.integer({ min: 0, max: 100 }).map((tenths) => tenths / 10);
  const steps = fc.array(fc.tuple(fc.nat(40), rating, rating), {
    minLength: 2,
    maxLength: 12,
    size: 'max',
  });
  const box = ({ x, y }, across, [up, down]) => ({
    left: x - across,
    right: x + across,
    top: y - up,
    bottom: y + down,
  });
  const touch = (a, b) =>
    a.left < b.right &&
    b.left < a.right &&
    a.top < b.bottom &&
    b.top < a.bottom;
  const inkOf = ({ spots }) =>
    spots.flatMap((from, i) => {
      const to = spots[i + 1] ?? from;
      const along = (_, step) => ({
        x: from.x + ((to.x - from.x) * step) / 40,
        y: from.y + ((to.y - from.y) * step) / 40,
      });
      return [
        box(from, 6, [6, 6]),
        ...Array.from({ length: 40 }, along).map((spot) =>
          box(spot, 1, [1, 1])
        ),
      ];
    });

  fc.assert(
    fc.property(steps, fc.integer({ min: 252, max: 380 }), (steps, width) => {
      let date = '2027-04-20';
      const points = steps.map(([days, fear, felt]) => ({
        date: (date = shiftDays(date, days)),
        fear,
        felt,
      }));
      const { top, height, axisLabels, feared, felt } = layOutChart(
        points,
        width
      );
      const labels = [...axisLabels, feared.name, felt.name].map((label) =>
        box(label, 3.4 * label.text.length, [10, 3])
      );
      const drawn = [...labels, ...inkOf(feared), ...inkOf(felt)];
      expect(
        labels.filter(
          (label) =>
            label.left < 0 ||
            label.right > width ||
            label.top < top ||
            label.bottom > top + height ||
            drawn.some((other) => other !== label && touch(label, other))
        )
      ).toEqual([]);
    }),
    { seed: 12, numRuns: 300 }
  );
});
