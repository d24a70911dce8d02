import { type ReactNode } from 'react';

import { SectionedScreen } from '@/components/screen';

import { JourneyList } from '../components/journey-list';
import { LibraryList } from '../components/library-list';
import { OwnList } from '../components/own-list';
import { PackList } from '../components/pack-list';

const SECTIONS = {
  Journeys: JourneyList,
  Library: LibraryList,
  Mine: OwnList,
  Packs: PackList,
};

export function QuestsScreen(): ReactNode {
  return <SectionedScreen title="Quests" sections={SECTIONS} />;
}
