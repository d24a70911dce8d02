import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Caption } from '@/components/ui';
import { isHidden } from '@/domain/quests/hidden-quests';
import { useActions, useAppState } from '@/store/hooks';

export function SuggestionSwitch({ questId }: { questId: string }): ReactNode {
  const { setHidden } = useActions();
  const hidden = useAppState((state) => isHidden(state.journal, questId));
  return (
    <View className="items-start">
      <Button
        variant="link"
        icon={hidden ? 'eye' : 'eye-off'}
        label={hidden ? 'Suggest this again' : "Don't suggest this"}
        onPress={() => setHidden(questId, !hidden)}
      />
      {hidden && (
        <Caption>
          {"Today won't suggest it. It's always in the Library."}
        </Caption>
      )}
    </View>
  );
}
