import { useIsFocused } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { Card, IconButton, Text, useAnnouncement } from '@/components/ui';
import { type Toast } from '@/store/app-state';
import { useActions, useAppState } from '@/store/hooks';

import { IsSectionShown } from './sectioned-screen';

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const { dismissToast } = useActions();
  useAnnouncement(toast.text);
  return (
    <Card
      edge={toast.isError ? 'feared' : 'happened'}
      className="flex-row items-center py-0 pr-0"
    >
      <View role={toast.isError ? 'alert' : 'status'} className="flex-1 py-2">
        <Text variant="caption">{toast.text}</Text>
      </View>
      <IconButton name="x" label="Dismiss" onPress={dismissToast} />
    </Card>
  );
}

/** The store's latest toast, if there is one and this screen is in front. */
export function useToast(): ReactNode {
  const toast = useAppState((state) => state.toast);
  const isFocused = useIsFocused();
  const isShown = use(IsSectionShown);
  return isFocused && isShown && toast ? <ToastCard toast={toast} /> : null;
}
