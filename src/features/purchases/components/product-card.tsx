import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Caption, Card, Note, Spread, Text } from '@/components/ui';
import { packsIn } from '@/domain/purchases/entitlements';
import { type PackId, type ProductId } from '@/domain/purchases/products';
import { questsFrom } from '@/domain/quests/catalog';
import { PRODUCT_BLURBS, PRODUCT_LABELS } from '@/domain/words/labels';
import { useActions, useAppState } from '@/store/hooks';

import { type Prices } from '../hooks/use-products';

const SAMPLE_DIFFICULTIES = [1, 3, 5];

const names = (packs: PackId[]): string =>
  packs.map((pack) => PRODUCT_LABELS[pack]).join(' and ');

type Props = { id: ProductId; prices: Prices };

function BuyButton({ id, prices }: Props): ReactNode {
  const { buy } = useActions();
  const request = useAppState((state) => state.storeRequest);
  const isPending = useAppState((state) => state.pendingProducts.includes(id));
  const price = Array.isArray(prices)
    ? prices.find((product) => product.id === id)?.price
    : undefined;
  const isLoading = prices === 'loading';
  return (
    <>
      {isPending && (
        <Note icon="clock" tone="earned">
          Pending. It unlocks as soon as the store confirms the payment.
        </Note>
      )}
      {/* Still offered while pending: the App Store never reports a request that was declined. */}
      <Button
        variant={isPending || isLoading ? 'outline' : 'primary'}
        label={
          isLoading ? 'Finding the price' : price ? `Buy for ${price}` : 'Buy'
        }
        busy={isLoading || request === id}
        disabled={request !== null && request !== id}
        onPress={() => buy(id)}
      />
    </>
  );
}

export function ProductCard({ id, prices }: Props): ReactNode {
  const ownedPacks = useAppState((state) => state.packs);
  const owned = packsIn(id).filter((pack) => ownedPacks.includes(pack));
  const missing = packsIn(id).filter((pack) => !owned.includes(pack));
  const quests = packsIn(id).flatMap(questsFrom);
  const isBundle = id === 'bundle';
  if (isBundle && missing.length === 0) return null;

  return (
    <Card
      role="group"
      aria-label={PRODUCT_LABELS[id]}
      edge={isBundle ? 'earned' : undefined}
      className="gap-2 pb-4"
    >
      <Spread>
        <Text role="heading" variant="display">
          {PRODUCT_LABELS[id]}
        </Text>
        <Caption>{`${quests.length} quests`}</Caption>
      </Spread>
      <Text>{PRODUCT_BLURBS[id]}</Text>
      {!isBundle && (
        <View className="mb-1 gap-1 border-l-2 border-card pl-3">
          {SAMPLE_DIFFICULTIES.map((difficulty) => (
            <Caption key={difficulty}>
              {quests.find((quest) => quest.difficulty === difficulty)?.title}
            </Caption>
          ))}
        </View>
      )}
      {isBundle && owned.length > 0 && (
        <Note icon="info" tone="cream">
          {`You already own ${names(owned)}. This would add only ${names(missing)}, at the full bundle price.`}
        </Note>
      )}
      {missing.length > 0 ? (
        <BuyButton id={id} prices={prices} />
      ) : (
        <Note icon="check-circle" tone="happened">
          Owned
        </Note>
      )}
    </Card>
  );
}
