import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { SettingRow } from '@/components/ui';
import { type WatchStatus } from '@/services/glance/glance';
import { useServices } from '@/store/hooks';

const DETAILS: Record<Exclude<WatchStatus, 'unsupported'>, string> = {
  unpaired: 'No watch is paired.',
  notInstalled: 'Paired. Add Daresay to it from the Watch app.',
  ready: 'Paired and ready.',
};

export function WatchRow(): ReactNode {
  const { glance, lifecycle } = useServices();
  const [status, setStatus] = useState<WatchStatus>('unsupported');
  useFocusEffect(
    useCallback(() => {
      const ask = (): void =>
        void glance
          .getWatchStatus()
          .then(setStatus, () => setStatus('unsupported'));
      ask();
      return lifecycle.onChange(ask);
    }, [glance, lifecycle])
  );
  if (status === 'unsupported') return null;
  return <SettingRow icon="watch" label="Watch" detail={DETAILS[status]} />;
}
