import { requireAndroidGlance } from '../../../modules/daresay-glance';
import { createDeviceStorage } from '../storage/device-storage';
import { type Glance } from './glance';
import { followLiveQuest, type LiveSurface } from './live-quest';
import { publishToAll } from './publish-to-all';
import { widgetFaces } from './widget-faces';

export function createDeviceGlance(): Glance {
  const native = requireAndroidGlance();
  const ongoingNotification: LiveSurface = {
    start: (quest) => native.showOngoing(quest),
    end: () => native.hideOngoing(),
  };
  return {
    publish: publishToAll([
      (snapshot) => native.updateWidget(JSON.stringify(widgetFaces(snapshot))),
      followLiveQuest(ongoingNotification, createDeviceStorage()),
    ]),
    // Android has no inbox: there is no watch app, and its shortcuts are links into the app.
    readInbox: async () => [],
    acknowledge: async () => {},
    setAside: async () => {},
    clearInbox: async () => {},
    onInbox: () => () => {},
    getWatchStatus: async () => 'unsupported',
  };
}
