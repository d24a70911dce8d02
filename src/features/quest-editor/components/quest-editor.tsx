import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';

import {
  DraftNotice,
  FormChoices,
  FormText,
  useDraftForm,
} from '@/components/form';
import { Screen } from '@/components/screen';
import { Button, optionsOf, Text, Title } from '@/components/ui';
import { type QuestForm, questForm } from '@/domain/journal/forms';
import { CATEGORIES, type Quest, STATS } from '@/domain/journal/model';
import { easierThan } from '@/domain/quests/custom-quests';
import { CATEGORY_LABELS, STAT_LABELS } from '@/domain/words/labels';
import { DifficultyPicker } from '@/features/quests';
import { type DraftKey } from '@/store/drafts';
import { useActions, useServices } from '@/store/hooks';

type Props = {
  title: string;
  intro: string;
  draftKey: DraftKey<'quest' | 'quest-copy'>;
  initial: QuestForm;
  /** The quest being edited, or the one being made smaller. */
  about?: { id?: string; larger?: Quest };
  onSaved: (id: string) => void;
  children?: ReactNode;
};

export function QuestEditor({
  title,
  intro,
  draftKey,
  initial,
  about,
  onSaved,
  children,
}: Props): ReactNode {
  const { saveQuest } = useActions();
  const { newId } = useServices();
  const [id] = useState(() => about?.id ?? newId());
  const draft = useDraftForm(draftKey, questForm, initial);
  const { control } = draft.form;
  const save = (): void =>
    draft.submit(
      (form) => saveQuest(id, form, about?.larger),
      () => onSaved(id)
    );

  return (
    <Screen
      back="Your quests"
      footer={<Button label="Save quest" onPress={save} />}
    >
      <Title>{title}</Title>
      <Text tone="muted">{intro}</Text>
      <DraftNotice draft={draft} />
      <FormText control={control} name="title" label="Title" size="line" />
      <FormText
        control={control}
        name="instructions"
        label="Instructions"
        optional
      />
      <FormChoices
        control={control}
        name="category"
        label="Category"
        options={optionsOf(CATEGORIES, CATEGORY_LABELS)}
      />
      <FormChoices
        control={control}
        name="stat"
        label="Stat"
        layout="thirds"
        options={optionsOf(STATS, STAT_LABELS)}
      />
      <Controller
        control={control}
        name="difficulty"
        render={({ field }) => (
          <DifficultyPicker
            levels={about?.larger && easierThan(about.larger)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {children}
    </Screen>
  );
}
