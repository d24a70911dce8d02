import { useIsFocused } from 'expo-router';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconButton, Text, useAnnouncement } from '@/components/ui';
import { type Notice } from '@/store/core';
import { useActions, useAppState } from '@/store/hooks';

function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { dismissNotice } = useActions();
  useAnnouncement(notice.text);
  return (
    <Card
      edge={notice.isError ? 'feared' : 'happened'}
      className="flex-row items-center py-0 pr-0"
    >
      <View role={notice.isError ? 'alert' : 'status'} className="flex-1 py-2">
        <Text variant="caption">{notice.text}</Text>
      </View>
      <IconButton name="x" label="Dismiss" onPress={dismissNotice} />
    </Card>
  );
}

/** The store's latest notice, if there is one and this screen is in front. */
export function useToast(): ReactNode {
  const notice = useAppState((state) => state.notice);
  const isFocused = useIsFocused();
  return isFocused && notice ? <NoticeCard notice={notice} /> : null;
}
