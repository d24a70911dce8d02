import { type ReactNode } from 'react';

import { Title } from '@/components/ui';

export function TabTitle({ children }: { children: string }): ReactNode {
  return <Title className="pt-3">{children}</Title>;
}
