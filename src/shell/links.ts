import { type Href, type NativeIntent, router } from 'expo-router';

import { goToToday } from '@/components/screen';
import { closeSheets } from '@/components/ui/open-sheets';

// With every slash: the router would hand a path that starts with two to the browser.
const SCHEME = /^daresay:\/*/;

/** Opens a link's screen as a cold start would: over Today, with nothing between or on top. */
export function openLink(link: string): void {
  closeSheets();
  goToToday();
  router.navigate(link.replace(SCHEME, '/') as Href);
}

/** Left to the router, a link that reaches the running app would pile up on whatever is open. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({
  path,
  initial,
}) => {
  if (initial || !SCHEME.test(path)) return path;
  openLink(path);
  return null;
};
