import {
  dayOfMonth,
  firstOfMonth,
  formatDate,
  type LocalDate,
} from '@/domain/calendar/dates';

export type ChartPoint = { date: LocalDate; fear: number; felt: number };

export type Spot = { x: number; y: number };

/** Centred on `x`, with its baseline at `y`. */
export type Label = Spot & { text: string };

export type Series = { spots: Spot[]; name: Label };

/** A rating of 10 lies at y = 0, so `top` is below zero. */
export type ChartLayout = {
  top: number;
  height: number;
  gridlines: Spot[];
  axisLabels: Label[];
  feared: Series;
  felt: Series;
};

export const FONT_SIZE = 13;
/** Enough for the widest label, such as "28 May", and a space. */
const LABEL_WIDTH = 46;
/** From the centre of a dot to text that must not touch it. */
const CLEARANCE = 10;
const AXIS_WIDTH = 20;
const TICKS = [0, 5, 10];

const yOf = (rating: number): number => (10 - rating) * 12;

/** A little more than the text takes. */
export const widthOf = (text: string): number => 7 * text.length + 4;

/** Every date, or every second or third back from the latest, as they fit. Each month is named once. */
function dateLabels(
  dates: { x: number; date: LocalDate }[],
  y: number,
  stride: number = 1
): Label[] {
  const labels = dates
    .filter((_, i) => (dates.length - 1 - i) % stride === 0)
    .filter(({ date }, i, all) => date !== all[i - 1]?.date)
    .map(({ x, date }, i, all) => {
      const isNewMonth = (all[i - 1]?.date ?? '') < firstOfMonth(date);
      const text = isNewMonth ? formatDate(date, 'short') : dayOfMonth(date);
      return { x, y, text: String(text) };
    });
  const areApart = labels
    .slice(1)
    .every(
      ({ x, text }, i) =>
        2 * (x - labels[i]!.x) >=
        widthOf(text) + widthOf(labels[i]!.text) + CLEARANCE
    );
  return areApart ? labels : dateLabels(dates, y, stride + 1);
}

/** Where the lines lie furthest apart, one name goes above both and the other below both. */
function nameLabels(points: ChartPoint[], xs: number[]): [Label, Label] {
  const gaps = points.map(({ fear, felt }) => Math.abs(fear - felt));
  const at = gaps.indexOf(Math.max(...gaps));
  const [x, point] = [xs[at]!, points[at]!];
  const heights = (['fear', 'felt'] as const).flatMap((line) =>
    points.flatMap((other, i) => {
      const beyond = Math.abs(xs[i]! - x) - LABEL_WIDTH / 2 - CLEARANCE;
      if (beyond <= 0) return yOf(other[line]);
      // The line to a point past the name's end counts as far as that end.
      const inner = i + Math.sign(at - i);
      const share = beyond / Math.abs(xs[i]! - xs[inner]!);
      const rise = points[inner]![line] - other[line];
      return share < 1 ? yOf(other[line] + rise * share) : [];
    })
  );
  const above = Math.min(...heights) - CLEARANCE;
  const below = Math.max(...heights) + 2 * CLEARANCE;
  const isFearAbove = point.fear >= point.felt;
  return [
    { text: 'feared', x, y: isFearAbove ? above : below },
    { text: 'felt', x, y: isFearAbove ? below : above },
  ];
}

/** For two points or more, oldest first. It grows taller where a name needs the room. */
export function layOutChart(points: ChartPoint[], width: number): ChartLayout {
  const [left, right] = [AXIS_WIDTH + 18, width - LABEL_WIDTH / 2];
  const xs = points.map(
    (_, i) => left + ((right - left) * i) / (points.length - 1)
  );
  const spotsOf = (line: 'fear' | 'felt'): Spot[] =>
    points.map((point, i) => ({ x: xs[i]!, y: yOf(point[line]) }));
  const [feared, felt] = nameLabels(points, xs);
  const top = Math.min(4, feared.y, felt.y) - FONT_SIZE;
  const datesY = Math.max(yOf(0) + 5, feared.y, felt.y) + FONT_SIZE + 3;
  return {
    top,
    height: datesY + 4 - top,
    gridlines: TICKS.map((tick) => ({ x: AXIS_WIDTH, y: yOf(tick) })),
    axisLabels: [
      ...TICKS.map((tick) => ({ text: String(tick), x: 8, y: yOf(tick) + 4 })),
      ...dateLabels(
        points.map(({ date }, i) => ({ x: xs[i]!, date })),
        datesY
      ),
    ],
    feared: { spots: spotsOf('fear'), name: feared },
    felt: { spots: spotsOf('felt'), name: felt },
  };
}
