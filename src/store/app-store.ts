import { type AttemptActions, attemptActions } from './actions/attempt-actions';
import { type BackupActions, backupActions } from './actions/backup-actions';
import {
  type CheckInActions,
  checkInActions,
} from './actions/check-in-actions';
import { type DataActions, dataActions } from './actions/data-actions';
import { type EntryActions, entryActions } from './actions/entry-actions';
import { type InboxActions, inboxActions } from './actions/inbox-actions';
import {
  type PredictionActions,
  predictionActions,
} from './actions/prediction-actions';
import {
  type PurchaseActions,
  purchaseActions,
} from './actions/purchase-actions';
import { type QuestActions, questActions } from './actions/quest-actions';
import {
  type SettingsActions,
  settingsActions,
} from './actions/settings-actions';
import { type VisitActions, visitActions } from './actions/visit-actions';
import { type Core, createCore } from './core';

/** An action that returns a boolean tells whether its change was stored. */
export type Actions = AttemptActions &
  BackupActions &
  CheckInActions &
  DataActions &
  EntryActions &
  InboxActions &
  PredictionActions &
  PurchaseActions &
  QuestActions &
  SettingsActions &
  VisitActions;

export type AppStore = Pick<Core, 'state' | 'services' | 'drafts'> & {
  actions: Actions;
};

/** Opens the journal, ready for the first screen. */
export function createAppStore(services: Core['services']): AppStore {
  const core = createCore(services);
  const actions: Actions = {
    ...attemptActions(core),
    ...backupActions(core),
    ...checkInActions(core),
    ...dataActions(core),
    ...entryActions(core),
    ...inboxActions(core),
    ...predictionActions(core),
    ...purchaseActions(core),
    ...questActions(core),
    ...settingsActions(core),
    ...visitActions(core),
  };
  actions.followClock();
  return { state: core.state, services, drafts: core.drafts, actions };
}
