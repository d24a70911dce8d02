import { format } from 'date-fns/format';
import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { type Permission } from '@/services/notifier/notifier';

import { type Phone } from '../stand-ins/phone';
import { Pick, Section } from './controls';

const PERMISSIONS: Permission[] = ['undetermined', 'granted', 'denied'];

export function ReminderSection({ phone }: { phone: Phone }): ReactNode {
  const { permission, scheduled, systemSettingsOpened } = useStore(phone.world);
  const reminders = Object.entries(scheduled).sort(([, a], [, b]) =>
    a.time.localeCompare(b.time)
  );

  function changeInSystemSettings(to: Permission): void {
    phone.world.setState({ permission: to });
    phone.setInFront(true);
  }

  return (
    <Section title="Notifications">
      <Pick
        label="Permission"
        values={PERMISSIONS}
        value={permission}
        onChange={changeInSystemSettings}
      />
      <span>{`· ${reminders.length} scheduled`}</span>
      {systemSettingsOpened > 0 && (
        <span>{`· Settings opened ${systemSettingsOpened}×`}</span>
      )}
      <ul>
        {reminders.map(([id, { time, title }]) => (
          <li key={id}>
            <button
              onClick={() => phone.services.notifier.tap(id)}
            >{`${format(time, 'yyyy-MM-dd HH:mm')} · ${title}`}</button>
          </li>
        ))}
      </ul>
    </Section>
  );
}
