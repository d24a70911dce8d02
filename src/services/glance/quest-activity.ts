import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import { type LiveSurface } from './live-quest';
import {
  type QuestActivityProps,
  QuestActivityView,
} from './quest-activity-view';
import { widgetColours } from './widget-colours';

/** The live activity on iOS. */
export function createQuestActivity(): LiveSurface {
  const factory = createLiveActivity('QuestActivity', QuestActivityView);
  // getInstances() leaves out an activity that iOS has ended but still shows.
  let started: LiveActivity<QuestActivityProps> | undefined;

  return {
    async start(quest) {
      const props = { quest, colours: widgetColours };
      started = factory.start(props, quest.link, new Date(quest.endsAt));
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
