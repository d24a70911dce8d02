import { type ReactNode } from 'react';

import { SectionedScreen } from '@/components/screen';

import { EvidenceList } from '../components/evidence-list';
import { JournalList } from '../components/journal-list';

const SECTIONS = { Evidence: EvidenceList, Journal: JournalList };

export function LogScreen(): ReactNode {
  return <SectionedScreen title="Log" sections={SECTIONS} />;
}
