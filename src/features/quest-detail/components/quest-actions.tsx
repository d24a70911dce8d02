import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { goBack, pathTo } from '@/components/screen';
import {
  Button,
  Dialog,
  Icon,
  type IconName,
  Tappable,
  Text,
} from '@/components/ui';
import { type Quest } from '@/domain/journal/model';
import { useMakeSmaller } from '@/features/quests';
import { useActions } from '@/store/hooks';

type ActionProps = {
  icon: IconName;
  label: string;
  tone?: 'cream' | 'earned';
  onPress: () => unknown;
};

function Action({
  icon,
  label,
  tone = 'cream',
  onPress,
}: ActionProps): ReactNode {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-12 min-w-11 grow items-center justify-center gap-0.5 px-0.5 active:opacity-60"
    >
      <Icon name={icon} color={tone} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

type Props = { quest: Quest; isCurrent: boolean };

export function QuestActions({ quest, isCurrent }: Props): ReactNode {
  const { setCurrent, clearCurrent, skipQuest, showToast } = useActions();
  const { smaller, open } = useMakeSmaller(quest);
  const [isOfferingRehearsal, setIsOfferingRehearsal] = useState(false);

  function rehearse(): void {
    setIsOfferingRehearsal(false);
    router.navigate(pathTo('rehearse', quest.id));
  }

  function skip(): void {
    if (!skipQuest(quest.id)) return;
    showToast("Skipped for today. That's always allowed.");
    goBack();
  }

  return (
    <View className="flex-row flex-wrap">
      {isCurrent ? (
        <Action
          icon="flag"
          label="Clear current"
          tone="earned"
          onPress={() => clearCurrent(quest.id)}
        />
      ) : (
        <Action
          icon="flag"
          label="Set current"
          onPress={() => setCurrent(quest.id)}
        />
      )}
      <Action icon="message-circle" label="Rehearse" onPress={rehearse} />
      <Action
        icon="minimize-2"
        label="Make smaller"
        onPress={
          smaller.kind === 'rehearse'
            ? () => setIsOfferingRehearsal(true)
            : open
        }
      />
      <Action icon="skip-forward" label="Skip" onPress={skip} />
      {isOfferingRehearsal && (
        <Dialog
          title="This is as small as quests get"
          onClose={() => setIsOfferingRehearsal(false)}
          action={<Button label="Rehearse it" onPress={rehearse} />}
        >
          <Text tone="muted">
            It can still feel big. You could try the words here first, with
            nobody listening.
          </Text>
        </Dialog>
      )}
    </View>
  );
}
