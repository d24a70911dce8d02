import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { Button } from './button';
import { DoubleTapGuard } from './double-tap-guard';
import { Input } from './input';
import { Pager } from './pager';

let acted;
let renders;

beforeEach(() => {
  jest.useFakeTimers();
  acted = [];
  render(
    <DoubleTapGuard>
      <Profiler id="controls" onRender={() => renders++}>
        <Button label="Ask" onPress={() => acted.push('Ask')} />
        <Button label="Delete" onPress={() => acted.push('Delete')} />
        <Pager
          title="May"
          unit="month"
          hasNext
          onStep={() => acted.push('Next')}
        />
        <Input label="Words" />
      </Profiler>
    </DoubleTapGuard>
  );
  renders = 0;
});

const tap = (label, timestamp, [pageX, pageY] = [200, 700]) =>
  fireEvent.press(screen.getByLabelText(label), {
    timeStamp: Date.now(),
    nativeEvent: { pageX, pageY, timestamp },
  });

it('ignores a second tap near the first, and takes one 300 ms on', () => {
  tap('Ask', 1_000);
  tap('Ask', 1_130);
  tap('Delete', 1_299, [215, 685]);
  expect(acted).toEqual(['Ask']);
  tap('Delete', 1_300);
  expect(acted).toEqual(['Ask', 'Delete']);
});

it('goes by when the finger tapped, however late the tap is handled', () => {
  tap('Ask', 1_000);
  act(() => jest.advanceTimersByTime(2_000));
  tap('Delete', 1_130);
  expect(acted).toEqual(['Ask']);
});

it('takes a later tap after the clock is set back', () => {
  tap('Ask', 1_000);
  jest.setSystemTime(Date.now() - 3_600_000);
  tap('Delete', 5_000);
  expect(acted).toEqual(['Ask', 'Delete']);
});

it("takes quick taps a target's width apart", () => {
  tap('Ask', 1_000);
  tap('Delete', 1_130, [244, 700]);
  tap('Ask', 1_260, [244, 744]);
  expect(acted).toEqual(['Ask', 'Delete', 'Ask']);
});

it('lets a pager take every quick tap, but none that another control began', () => {
  tap('Ask', 1_000);
  tap('Next month', 1_130);
  tap('Next month', 2_000);
  tap('Next month', 2_130);
  tap('Delete', 2_260);
  expect(acted).toEqual(['Ask', 'Next', 'Next']);
});

it('ignores a button that the keyboard lifts under a double tap on a text field', () => {
  tap('Words', 1_000);
  tap('Delete', 1_130);
  expect(acted).toEqual([]);
});

it('takes every press from a keyboard or TalkBack', () => {
  tap('Ask', 1_000);
  tap('Delete', 1_050, []);
  tap('Delete', 1_100, []);
  expect(acted).toEqual(['Ask', 'Delete', 'Delete']);
});

it('redraws no control for a tap', () => {
  tap('Ask', 1_000);
  act(() => jest.runAllTimers());
  expect(renders).toBe(0);
});
