import { type ReactNode } from 'react';

import { FormScreen, goBack } from '@/components/screen';
import { Button, Text, Title } from '@/components/ui';
import { type Prediction } from '@/domain/journal/model';
import { useActions } from '@/store/hooks';

import { type AttemptFormApi } from '../attempt-form';
import { useValidFear } from '../hooks/use-valid-fear';
import { FearFields } from './fear-fields';

type Props = {
  prediction: Prediction;
  form: AttemptFormApi;
  onDone: () => void;
};

export function CorrectFear({ prediction, form, onDone }: Props): ReactNode {
  const { correctPrediction } = useActions();
  const validFear = useValidFear(form);

  async function save(): Promise<boolean> {
    const fear = await validFear();
    if (!fear || !correctPrediction(prediction, fear)) return false;
    onDone();
    return true;
  }

  return (
    <FormScreen
      back={prediction.questTitle}
      // A correction that cannot be saved stays a draft, and the form opens on it again.
      onBack={async () => (await save()) || goBack()}
      footer={<Button label="Save the fear" onPress={save} />}
    >
      <Title>What did you fear?</Title>
      <Text tone="muted">
        Keep it as it was before you went in. That is what makes it evidence.
      </Text>
      <FearFields form={form} questId={prediction.questId} />
    </FormScreen>
  );
}
