import { router } from 'expo-router';

type Kind =
  | 'attempt'
  | 'day'
  | 'entry'
  | 'journal'
  | 'journey'
  | 'pack'
  | 'quest'
  | 'rehearse';

/** An id from a backup can hold any character. */
export const pathTo = (kind: Kind, id: string): string =>
  `/${kind}/${encodeURIComponent(id)}`;

export function goToToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
}
