import { router } from 'expo-router';
import { useEffect } from 'react';

import { goToToday } from '@/components/screen';
import { isCheckInNudge } from '@/domain/glance/reminders';
import { useServices } from '@/store/hooks';

export function useReminderTaps(): void {
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.onTap((id) =>
        isCheckInNudge(id) ? router.navigate('/check-in') : goToToday()
      ),
    [notifier]
  );
}
