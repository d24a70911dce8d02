import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Caption,
  Choices,
  Dialog,
  Icon,
  Tappable,
  Text,
} from '@/components/ui';
import { type LocalDate, nameDay } from '@/domain/calendar/dates';
import { useToday } from '@/store/hooks';

const LABEL = 'When was it?';

type Props = {
  days: LocalDate[];
  day: LocalDate | null;
  onDay: (day: LocalDate) => void;
  onSave: () => void;
};

/** The attempt's day, beside Save. Without a day that is on offer, Save asks for one. */
export function SaveBar({ days, day, onDay, onSave }: Props): ReactNode {
  const today = useToday();
  const [isAsking, setIsAsking] = useState(false);
  const chosen = days.find((each) => each === day);
  const name = chosen ? nameDay(chosen, today) : 'Choose a day';
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <Tappable
        role="button"
        aria-label={`${LABEL}: ${name}`}
        onPress={() => setIsAsking(true)}
        className="min-h-12.5 flex-row items-center gap-2 rounded-xl border border-line px-3 active:opacity-70"
      >
        <View>
          <Caption>{LABEL}</Caption>
          <Text variant="label" tone={chosen ? 'cream' : 'earned'}>
            {name}
          </Text>
        </View>
        <Icon name="chevron-down" size={16} />
      </Tappable>
      <Button
        label="Save"
        className="grow"
        onPress={chosen ? onSave : () => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog title={LABEL} onClose={() => setIsAsking(false)}>
          <Text tone="muted">
            The day you choose gets its stamp, and keeps it.
          </Text>
          <Choices
            label={LABEL}
            layout="thirds"
            options={days.map((value) => ({
              value,
              label: nameDay(value, today),
            }))}
            value={day}
            onChange={(value) => {
              setIsAsking(false);
              onDay(value);
            }}
          />
        </Dialog>
      )}
    </View>
  );
}
