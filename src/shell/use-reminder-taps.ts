import { useEffect } from 'react';

import { isCheckInNudge } from '@/domain/glance/reminders';
import { useServices } from '@/store/hooks';

import { openLink } from './links';

export function useReminderTaps(): void {
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.onTap((id) =>
        openLink(isCheckInNudge(id) ? 'daresay://check-in' : 'daresay://')
      ),
    [notifier]
  );
}
