import { type ReactNode } from 'react';

import { Caption, useAnnouncement } from '@/components/ui';
import { plural } from '@/domain/words/labels';

type Props = {
  /** Undefined while the search is still counting. */
  count: number | undefined;
  one: string;
  many: string;
};

/** With nothing found it only speaks, since the list then says so itself. */
export function SearchCount({ count, one, many }: Props): ReactNode {
  const found =
    count === undefined ? undefined : `${plural(count, one, many)} found`;
  useAnnouncement(found);
  return count !== 0 && <Caption>{found ?? 'Searching…'}</Caption>;
}
