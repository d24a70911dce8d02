import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip, Field } from '@/components/ui';
import { CATEGORIES, type Category } from '@/domain/journal/model';
import { toggleArea } from '@/domain/quests/areas';
import { CATEGORY_LABELS } from '@/domain/words/labels';
import { useActions, useAppState } from '@/store/hooks';

export function AreasSetting(): ReactNode {
  const { changeSettings } = useActions();
  const areas = useAppState((state) => state.journal.settings.areas);
  const [isRefused, setIsRefused] = useState(false);

  function toggle(area: Category): void {
    const toggled = toggleArea(areas, area);
    setIsRefused(toggled === null);
    if (toggled) changeSettings({ areas: toggled });
  }

  return (
    <Field
      label="Areas"
      hint="Suggestions come from these. The Library keeps them all."
      error={
        isRefused
          ? 'Keep at least one on, so that Today has something to suggest.'
          : undefined
      }
    >
      <View
        role="group"
        aria-label="Areas"
        className="flex-row flex-wrap gap-1.5"
      >
        {CATEGORIES.map((area) => {
          const isOn = areas.includes(area);
          return (
            <Chip
              key={area}
              role="checkbox"
              aria-checked={isOn}
              label={CATEGORY_LABELS[area]}
              leading={isOn ? 'check-square' : 'square'}
              accent={isOn ? 'happened' : undefined}
              className="grow justify-center rounded-xl px-1.5"
              onPress={() => toggle(area)}
            />
          );
        })}
      </View>
    </Field>
  );
}
