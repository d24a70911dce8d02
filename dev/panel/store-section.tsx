import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { type Preview } from '../preview';
import { STORE_MODES } from '../stand-ins/world';
import { Pick, Section } from './controls';

export function StoreSection({ preview }: { preview: Preview }): ReactNode {
  const { world, services } = preview.phone;
  const { storeMode, purchases, pendingPurchases } = useStore(world);
  return (
    <Section title="App store">
      <Pick
        label="Purchases"
        values={STORE_MODES}
        value={storeMode}
        onChange={(mode) => world.setState({ storeMode: mode })}
      />
      <button
        onClick={() => preview.uninstall().then(() => location.assign('/'))}
      >
        Reinstall the app
      </button>
      {pendingPurchases.map((id) => (
        <button
          key={id}
          onClick={() => services.billing.complete(id)}
        >{`Approve ${id}`}</button>
      ))}
      {purchases.map(({ productId, transactionId }) => (
        <button
          key={transactionId}
          onClick={() => services.billing.revoke(productId)}
        >{`Revoke ${productId}`}</button>
      ))}
    </Section>
  );
}
