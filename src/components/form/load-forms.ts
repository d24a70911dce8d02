import { zodResolver } from '@hookform/resolvers/zod';
import { createFormControl } from 'react-hook-form';

import { attemptForm } from '@/domain/journal/forms';

/** Runs the form libraries once. A start leaves them unloaded, and the first form would wait for them. */
export function loadForms(): void {
  void createFormControl({ resolver: zodResolver(attemptForm) }).trigger();
}
