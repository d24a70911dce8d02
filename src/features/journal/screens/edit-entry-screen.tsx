import { type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/screen';

import { EntryEditor } from '../components/entry-editor';
import { useRouteEntry } from '../hooks/use-route-entry';

export function NewEntryScreen(): ReactNode {
  return <EntryEditor />;
}

export function EditEntryScreen(): ReactNode {
  const entry = useRouteEntry();
  return entry ? <EntryEditor entry={entry} /> : <NotFoundScreen />;
}
