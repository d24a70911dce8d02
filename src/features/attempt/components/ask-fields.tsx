import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormText } from '@/components/form';
import { pathTo } from '@/components/screen';
import { Caption, Dialog, LinkCard, Tappable, Text } from '@/components/ui';
import { openPrediction } from '@/domain/attempts/predictions';
import { kindOfAsk } from '@/domain/quests/own-asks';
import { describeQuest } from '@/domain/words/labels';
import { KindFields } from '@/features/quests';
import { useJournal } from '@/store/hooks';

import { type FormPart } from '../attempt-form';
import { useQuestId } from '../hooks/use-quest-id';

function KindLine({ form }: FormPart): ReactNode {
  const ask = useWatch({ control: form.control, name: 'ask' })!;
  const kind = kindOfAsk(useJournal(), ask);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <Caption className="flex-1">{describeQuest(kind)}</Caption>
        <Text variant="label" tone="happened">
          Change
        </Text>
      </Tappable>
      {isOpen && (
        <Dialog
          title="What kind of ask?"
          closeLabel="Done"
          onClose={() => setIsOpen(false)}
        >
          <KindFields
            value={kind}
            onChange={(change) =>
              form.setValue('ask.kind', { ...kind, ...change })
            }
          />
        </Dialog>
      )}
    </>
  );
}

function AlreadyIn({ form }: FormPart): ReactNode {
  const prediction = openPrediction(useJournal(), useQuestId(form, undefined));
  if (!prediction) return null;
  return (
    <LinkCard
      className="bg-lagoon"
      onPress={() => router.replace(pathTo('attempt', prediction.questId))}
    >
      <Text variant="strong">{"You've gone in on this already"}</Text>
      <Caption tone="cream">
        Say how that went. Going in again replaces the fear you wrote then.
      </Caption>
    </LinkCard>
  );
}

export function AskFields({ form }: FormPart): ReactNode {
  const [isBlank] = useState(() => form.getValues('ask.title') === '');
  return (
    <View>
      <FormText
        control={form.control}
        name="ask.title"
        label="What's the ask?"
        placeholder="Such as: Ask to swap shifts"
        size="line"
        autoFocus={isBlank}
      />
      <KindLine form={form} />
      <AlreadyIn form={form} />
    </View>
  );
}
