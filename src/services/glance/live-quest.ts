import { type Snapshot } from '@/domain/glance/snapshot';

import { type OngoingQuest } from '../../../modules/daresay-glance';
import { type Storage } from '../storage/storage';
import { restingFace } from './glance-face';
import { type Publish } from './publish-to-all';

/** The live activity on iOS, or the ongoing notification on Android. */
export interface LiveSurface {
  /** Resolves to false, or rejects, when the system does not allow it. */
  start(quest: OngoingQuest): Promise<boolean>;
  /** Safe when nothing is showing. */
  end(): Promise<void>;
}

const STARTED = 'started';

export function ongoingQuest(snapshot: Snapshot): OngoingQuest | null {
  if (!snapshot.quest || !snapshot.liveUntil) return null;
  const { title, detail, link } = restingFace(snapshot);
  return {
    title,
    detail,
    link,
    action: 'Log attempt',
    actionLink: 'daresay://quick-log',
    endsAt: Date.parse(snapshot.liveUntil),
  };
}

/**
 * Starts the surface once each time a quest is set current. What was started is
 * stored, so that neither a restart of the app doubles it nor the next
 * foreground brings back one that the person swiped away.
 */
export function followLiveQuest(
  surface: LiveSurface,
  storage: Storage
): Publish {
  const memory = storage.open('live-quest');
  return async (snapshot) => {
    const quest = ongoingQuest(snapshot);
    const wanted = JSON.stringify(quest);
    const started = memory.get(STARTED);
    if (started === wanted) return;

    await surface.end();
    if (started !== undefined) memory.destroy();
    if (quest && (await surface.start(quest))) memory.set(STARTED, wanted);
  };
}
