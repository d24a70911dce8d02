import { type Href, router } from 'expo-router';

type Kind =
  | 'attempt'
  | 'day'
  | 'history'
  | 'journal'
  | 'journey'
  | 'logged'
  | 'pack'
  | 'quest'
  | 'rehearse';

export const pathTo = (kind: Kind, id: string): Href => ({
  pathname: `/${kind}/[id]`,
  params: { id },
});

export const pathToEdit = (attemptId: string): Href => ({
  pathname: '/logged/[id]/edit',
  params: { id: attemptId },
});

export const pathToCheckIn = (attemptId: string): Href => ({
  pathname: '/check-in',
  params: { id: attemptId },
});

export function goToToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
}
