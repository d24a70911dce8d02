import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import { type LiveSurface } from './live-quest';
import {
  type QuestActivityProps,
  QuestActivityView,
} from './quest-activity-view';
import { widgetColours } from './widget-colours';

// An activity that iOS has ended is not drawn again, so its title must be gone by then.
const STALE_BEFORE_END_MS = 10 * 60_000;

/** The live activity on iOS. */
export function createQuestActivity(): LiveSurface {
  const factory = createLiveActivity('QuestActivity', QuestActivityView);
  // getInstances() leaves out an activity that iOS has ended but still shows.
  let started: LiveActivity<QuestActivityProps> | undefined;

  return {
    async start(quest) {
      const props = { quest, colours: widgetColours };
      const staleDate = new Date(quest.endsAt - STALE_BEFORE_END_MS);
      started = factory.start(props, quest.link, staleDate);
      return true;
    },
    async end() {
      const showing = [started, ...factory.getInstances()];
      started = undefined;
      // Ending rejects only for an activity that has already gone.
      await Promise.allSettled(
        showing.map((activity) => activity?.end('immediate'))
      );
    },
  };
}
