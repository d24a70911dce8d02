import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { pathTo, Screen } from '@/components/screen';
import { Button, Card, Note, Text, Title } from '@/components/ui';
import { PACK_IDS, PRODUCT_IDS } from '@/domain/purchases/products';
import { findQuest } from '@/domain/quests/catalog';
import { PRODUCT_LABELS } from '@/domain/words/labels';
import { useActions, useAppState, useJournalState } from '@/store/hooks';

import { ProductCard } from '../components/product-card';
import { useProducts } from '../hooks/use-products';

export function StoreScreen(): ReactNode {
  const { restorePurchases } = useActions();
  const { journal, packs } = useJournalState();
  const request = useAppState((state) => state.storeRequest);
  const { prices, retry } = useProducts();
  // The locked quest that led here, if one did. Its pack comes first.
  const quest = findQuest(
    journal,
    useLocalSearchParams<{ quest?: string }>().quest ?? ''
  );
  const pack = PACK_IDS.find((id) => id === quest?.source);

  return (
    <Screen
      back="Packs"
      footer={
        quest && pack && packs.includes(pack) ? (
          <Button
            label="Open the quest"
            onPress={() => router.replace(pathTo('quest', quest.id))}
          />
        ) : undefined
      }
    >
      <Title>Store</Title>
      {quest && pack && !packs.includes(pack) && (
        <Note
          icon="lock"
          tone="cream"
        >{`“${quest.title}” is locked. It's in the ${PRODUCT_LABELS[pack]} pack.`}</Note>
      )}
      <Text tone="muted">
        Each is a single payment, with no subscription. The free quests stay
        free.
      </Text>
      {prices === 'unreachable' && (
        <Card edge="feared" className="items-start gap-0 pb-1">
          <Text variant="strong">The store is unreachable</Text>
          <Text tone="muted">Packs you own still work without it.</Text>
          <Button variant="link" label="Try again" onPress={retry} />
        </Card>
      )}
      {[...new Set([pack ?? PRODUCT_IDS[0], ...PRODUCT_IDS])].map((id) => (
        <ProductCard key={id} id={id} prices={prices} />
      ))}
      <Button
        variant="outline"
        label="Restore purchases"
        busy={request === 'restore'}
        onPress={restorePurchases}
      />
    </Screen>
  );
}
