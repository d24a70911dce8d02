import { type ReactNode } from 'react';

import { FreshAttempt } from '../components/fresh-attempt';

export function AskScreen(): ReactNode {
  return <FreshAttempt />;
}
