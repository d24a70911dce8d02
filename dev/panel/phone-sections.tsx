import { format } from 'date-fns/format';
import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { type Preview } from '../preview';
import { Pick, Section, Tick } from './controls';
import { useNow } from './use-now';

const OWN_ZONE = "the browser's";
const ZONES = [
  OWN_ZONE,
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Singapore',
];
const SAMPLES = {
  'Six weeks': 60,
  '2,000 attempts': 2_000,
  '20,000 attempts': 20_000,
};

export function PhoneSections({ preview }: { preview: Preview }): ReactNode {
  const { phone } = preview;
  const { daysAhead, zone, uses12Hours, isDiskFull, pulses } = useStore(
    phone.world
  );
  const now = useNow(phone);

  async function load(size: number): Promise<void> {
    phone.world.setState({ isDiskFull: false });
    await preview.storeSample(size);
    location.assign('/');
  }

  return (
    <>
      <Section title="Clock">
        <p>{format(now, 'yyyy-MM-dd HH:mm')}</p>
        <button onClick={() => phone.passDays(1)}>Move on a day</button>
        <button onClick={() => phone.passDays(-daysAhead)}>Reset</button>
        <Pick
          label="Zone"
          values={ZONES}
          value={zone ?? OWN_ZONE}
          onChange={(to) =>
            phone.changeSettings({ zone: to === OWN_ZONE ? null : to })
          }
        />
        <Tick
          label="12-hour clock"
          on={uses12Hours}
          onChange={(on) => phone.changeSettings({ uses12Hours: on })}
        />
      </Section>
      <Section title="Load a sample in place of the journal">
        {Object.entries(SAMPLES).map(([label, size]) => (
          <button key={label} onClick={() => load(size)}>
            {label}
          </button>
        ))}
      </Section>
      <Section title="Phone">
        <Tick
          label="Disk is full"
          on={isDiskFull}
          onChange={(on) => phone.world.setState({ isDiskFull: on })}
        />
        <span>{`· Haptic pulses: ${pulses}`}</span>
      </Section>
    </>
  );
}
