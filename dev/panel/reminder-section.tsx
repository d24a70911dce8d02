import { format } from 'date-fns/format';
import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { type Permission } from '@/services/notifier/notifier';

import { type Phone } from '../stand-ins/phone';
import { Pick, Section, Tick } from './controls';

const PERMISSIONS: Permission[] = ['undetermined', 'granted', 'denied'];

export function ReminderSection({ phone }: { phone: Phone }): ReactNode {
  const { clock, notifier } = phone.services;
  const {
    permission,
    scheduled,
    tray,
    doesSchedulingFail,
    systemSettingsOpened,
  } = useStore(phone.world);
  const wallClock = useStore(phone.world, clock.wallClock);
  const reminders = Object.entries({ ...tray, ...scheduled }).sort(
    ([, a], [, b]) => a.time.localeCompare(b.time)
  );

  return (
    <Section title="Notifications">
      <Pick
        label="Permission"
        values={PERMISSIONS}
        value={permission}
        onChange={(to) => phone.changeSettings({ permission: to })}
      />
      <span>{`· ${Object.keys(scheduled).length} scheduled`}</span>
      <Tick
        label="Scheduling fails"
        on={doesSchedulingFail}
        onChange={(on) => phone.world.setState({ doesSchedulingFail: on })}
      />
      {systemSettingsOpened > 0 && (
        <span>{`· Settings opened ${systemSettingsOpened}×`}</span>
      )}
      <ul>
        {reminders.map(([id, { time, title }]) => (
          <li key={id}>
            <button
              onClick={() => notifier.tap(id)}
            >{`${id in tray ? 'In the tray' : format(wallClock.at(time), 'yyyy-MM-dd HH:mm')} · ${title}`}</button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
