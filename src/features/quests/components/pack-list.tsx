import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { ListScreen, pathTo } from '@/components/screen';
import { Button, Eyebrow, LinkCard, Text } from '@/components/ui';
import { PACK_IDS, type PackId } from '@/domain/purchases/products';
import { questsFrom } from '@/domain/quests/catalog';
import { PRODUCT_BLURBS, PRODUCT_LABELS } from '@/domain/words/labels';
import { useAppState } from '@/store/hooks';

const PACKS = PACK_IDS.map((id) => ({ id }));

function PackRow({ item: { id } }: { item: { id: PackId } }): ReactNode {
  const isOwned = useAppState((state) => state.packs.includes(id));
  return (
    <LinkCard
      trailing={isOwned ? 'chevron-right' : 'lock'}
      onPress={() => router.navigate(pathTo('pack', id))}
    >
      <Eyebrow tone={isOwned ? 'happened' : 'muted'}>
        {`${questsFrom(id).length} quests · ${isOwned ? 'Owned' : 'Locked'}`}
      </Eyebrow>
      <Text variant="display">{PRODUCT_LABELS[id]}</Text>
      <Text tone="muted">{PRODUCT_BLURBS[id]}</Text>
    </LinkCard>
  );
}

export function StoreButton(): ReactNode {
  return (
    <Button
      variant="outline"
      label="Open the Store"
      onPress={() => router.navigate('/store')}
    />
  );
}

export function PackList({ header }: { header: ReactNode }): ReactNode {
  return (
    <ListScreen items={PACKS} Row={PackRow} footer={<StoreButton />}>
      {header}
    </ListScreen>
  );
}
