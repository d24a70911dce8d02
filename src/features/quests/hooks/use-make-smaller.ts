import { router } from 'expo-router';

import { pathTo } from '@/components/screen';
import { type Quest } from '@/domain/journal/model';
import { type Smaller, smallerThan } from '@/domain/quests/custom-quests';
import { useActions, useJournalState } from '@/store/hooks';

/** The next size down from a quest, and the way there. */
export function useMakeSmaller(larger: Quest): {
  smaller: Smaller;
  open: () => void;
} {
  const { stepDown } = useActions();
  const smaller = smallerThan(useJournalState(), larger);

  function open(): void {
    if (smaller.kind === 'rehearse') {
      router.navigate(pathTo('rehearse', larger.id));
    } else if (smaller.kind === 'copy') {
      router.navigate({
        pathname: '/quest-editor',
        params: { smallerThan: larger.id },
      });
    } else if (stepDown(larger.id, smaller.quest.id)) {
      router.push(pathTo('quest', smaller.quest.id));
    }
  }

  return { smaller, open };
}
