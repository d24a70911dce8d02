import { type ErrorBoundaryProps } from 'expo-router';
import { type ReactNode } from 'react';

import { goToToday, Screen } from '@/components/screen';
import { Button, EmptyState } from '@/components/ui';

import { ExportButton } from '../components/export-button';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen
      footer={
        <>
          <Button
            label="Back to Today"
            onPress={() => retry().then(goToToday)}
          />
          <ExportButton label="Export backup" />
        </>
      }
    >
      <EmptyState
        icon="life-buoy"
        title="That screen didn't load"
        body="It's nothing you did. Your journal is still here, and you can export it if you'd like a copy."
      />
    </Screen>
  );
}
