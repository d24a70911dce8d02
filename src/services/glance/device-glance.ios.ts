import {
  requireIosGlance,
  type WatchState,
} from '../../../modules/daresay-glance';
import { createDeviceStorage } from '../storage/device-storage';
import { type Glance, type WatchStatus } from './glance';
import { followLiveQuest } from './live-quest';
import { publishToAll } from './publish-to-all';
import { createQuestActivity } from './quest-activity';
import { createQuestWidget } from './quest-widget';

function watchStatus(watch: WatchState): WatchStatus {
  if (!watch.supported) return 'unsupported';
  if (!watch.paired) return 'unpaired';
  return watch.installed ? 'ready' : 'notInstalled';
}

export function createDeviceGlance(): Glance {
  const native = requireIosGlance();
  return {
    publish: publishToAll([
      createQuestWidget(),
      followLiveQuest(createQuestActivity(), createDeviceStorage()),
      (snapshot) => native.storeSnapshot(JSON.stringify(snapshot)),
      (snapshot) => native.sendToWatch(JSON.stringify(snapshot)),
    ]),
    readInbox: () => native.readInbox(),
    acknowledge: (name) => native.removeFromInbox(name),
    setAside: (name) => native.setAside(name),
    clearInbox: () => native.clearInbox(),
    onInbox(listener) {
      const subscription = native.addListener('onInbox', listener);
      return () => subscription.remove();
    },
    getWatchStatus: async () => watchStatus(await native.getWatchState()),
  };
}
