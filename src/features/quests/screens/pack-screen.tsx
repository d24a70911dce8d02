import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { ListScreen, NotFoundScreen } from '@/components/screen';
import { Text, Title } from '@/components/ui';
import { PACK_IDS } from '@/domain/purchases/products';
import { questsFrom } from '@/domain/quests/catalog';
import { PRODUCT_BLURBS, PRODUCT_LABELS } from '@/domain/words/labels';
import { useAppState } from '@/store/hooks';

import { StoreButton } from '../components/pack-list';
import { QuestRow } from '../components/quest-row';

export function PackScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const owned = useAppState((state) => state.packs);
  const pack = PACK_IDS.find((each) => each === id);
  if (!pack) return <NotFoundScreen />;
  return (
    <ListScreen
      back="Pack"
      items={questsFrom(pack)}
      Row={QuestRow}
      footer={owned.includes(pack) ? undefined : <StoreButton />}
    >
      <Title>{PRODUCT_LABELS[pack]}</Title>
      <Text>{PRODUCT_BLURBS[pack]}</Text>
    </ListScreen>
  );
}
