import { type Journal, type JournalState } from '../journal/journal';
import { clearCurrent, currentQuest } from '../quests/current-quest';
import { type Backup } from './read-backup';

/** The backup's journal, with what belongs to this phone carried over. */
export function restoreBackup(
  { journal, packs }: JournalState,
  { settings, tables }: Backup
): Journal {
  const restored: Journal = {
    ...tables,
    receipts: journal.receipts,
    settings: { ...settings, onboarded: true },
    device: {
      ...journal.device,
      dayList: null,
      checkInPutOffOn: null,
      liveUntil: null,
    },
  };
  return settings.currentQuestId && !currentQuest({ journal: restored, packs })
    ? clearCurrent(restored, settings.currentQuestId)
    : restored;
}
