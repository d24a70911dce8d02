import { type Snapshot } from '@/services/glance/glance';

import { currentQuest } from './current-quest';
import { type Instant } from './dates';
import { type Present } from './journal';

/** What glance surfaces may know. None of it is the person's own words. */
export function takeSnapshot(present: Present, at: Instant): Snapshot {
  const { stamps, device } = present.journal;
  const quest = currentQuest(present);
  const isLive = quest && (device.liveUntil ?? '') > at;
  return {
    quest: quest
      ? {
          id: quest.id,
          title: quest.source === 'custom' ? 'Your own quest' : quest.title,
          difficulty: quest.difficulty,
        }
      : null,
    stampCount: stamps.size,
    // After travelling west the newest stamp can lie ahead of today's.
    lastStampDate: (stamps.get(present.today) ?? stamps.last)?.date ?? null,
    liveUntil: isLive ? device.liveUntil : null,
  };
}
