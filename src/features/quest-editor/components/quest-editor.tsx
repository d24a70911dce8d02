import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { DraftNotice, FormText, useDraftForm } from '@/components/form';
import { FormScreen } from '@/components/screen';
import { Button, Text, Title } from '@/components/ui';
import { type QuestForm, questForm } from '@/domain/journal/forms';
import { type Quest } from '@/domain/journal/model';
import { easierThan } from '@/domain/quests/custom-quests';
import { KindFields } from '@/features/quests';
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
  const [category, stat, difficulty] = useWatch({
    control,
    name: ['category', 'stat', 'difficulty'],
  });
  const save = (): void =>
    draft.submit(
      (form) => saveQuest(id, form, about?.larger),
      () => onSaved(id)
    );

  return (
    <FormScreen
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
      <KindFields
        value={{ category, stat, difficulty }}
        levels={about?.larger && easierThan(about.larger)}
        onChange={(change) => draft.form.setValues(change)}
      />
      {children}
    </FormScreen>
  );
}
