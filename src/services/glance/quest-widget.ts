import { createWidget } from 'expo-widgets';

import { deviceClock } from '../clock/device-clock';
import { type Publish } from './publish-to-all';
import { QuestWidgetView } from './quest-widget-view';
import { widgetColours } from './widget-colours';
import { widgetTimeline } from './widget-timeline';

/** The home and lock screen widget on iOS. Its name is the one in app.config.ts. */
export function createQuestWidget(): Publish {
  const widget = createWidget('QuestWidget', QuestWidgetView);
  return async (snapshot) =>
    widget.updateTimeline(
      widgetTimeline(snapshot, deviceClock.now()).map(({ date, face }) => ({
        date,
        props: { face, colours: widgetColours },
      }))
    );
}
