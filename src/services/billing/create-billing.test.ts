import { type ProductId, type StoreReport } from '@/domain/purchases/products';

import { type BillingResult } from './billing';
import { createBilling } from './create-billing';
import { type NativeBilling, type NativePurchase } from './native-billing';

type Store = 'appStore' | 'play';

const PREFIX = 'app.daresay.journal.';
const FIRST_SALE = Date.UTC(2027, 1, 10, 9);

const settle = () => new Promise((resolve) => setImmediate(resolve));
const owned = (report: StoreReport) =>
  report.granted.map(({ productId }) => productId);

function reportOf(result: BillingResult): StoreReport {
  if (result.status !== 'answered') {
    throw new Error(`No report: ${result.status}`);
  }
  return result.report;
}

/** An account at one store, the native module in front of it, and the app on top. */
function setUp(store: Store) {
  const account = { purchases: [] as NativePurchase[], online: true };
  const listeners = new Set<(event: { purchases: NativePurchase[] }) => void>();
  let sales = 0;

  const listing = (purchases = account.purchases) =>
    store === 'play'
      ? ({ code: 'ok', store, purchases, online: account.online } as const)
      : ({ code: 'ok', store, purchases } as const);
  const tell = (purchase: NativePurchase) =>
    listeners.forEach((listener) => listener({ purchases: [purchase] }));
  const drop = ({ id }: NativePurchase) => {
    account.purchases = account.purchases.filter((other) => other.id !== id);
  };
  const record = (purchase: NativePurchase) => {
    drop(purchase);
    account.purchases = [...account.purchases, purchase];
    return purchase;
  };
  const sell = (
    product: string,
    state: NativePurchase['state'] = 'purchased'
  ) =>
    record({
      purchasedAt: FIRST_SALE + 1000 * sales,
      id: `sale-${++sales}`,
      productId: PREFIX + product,
      state,
    });
  const refund = (purchase: NativePurchase) =>
    store === 'play'
      ? drop(purchase)
      : tell(record({ ...purchase, state: 'revoked' }));

  const native = {
    getProducts: jest.fn(async (ids: string[]) => ({
      code: 'ok',
      products: ids
        .map((productId, index) => ({ productId, price: `${index + 1},99 €` }))
        .reverse(),
    })),
    getPurchases: jest.fn(async () => listing()),
    purchase: jest.fn(async (id: string) => ({
      code: 'ok',
      purchases: [sell(id.slice(PREFIX.length))],
    })),
    finish: jest.fn(async () => ({ code: 'ok' })),
    ...(store === 'appStore' && {
      sync: jest.fn(async () => ({ code: 'ok' })),
    }),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  } satisfies NativeBilling;

  /** Makes the next purchase wait, each store in its own way. Returns its approval. */
  function holdPayment(product: ProductId) {
    const waiting = store === 'play' ? sell(product, 'pending') : null;
    native.purchase.mockResolvedValueOnce(
      waiting ? { code: 'ok', purchases: [waiting] } : { code: 'pending' }
    );
    return () =>
      waiting ? record({ ...waiting, state: 'purchased' }) : sell(product);
  }

  const billing = createBilling(native);
  const reports: StoreReport[] = [];
  const stopListening = billing.onReport((report) => reports.push(report));

  return {
    account,
    billing,
    drop,
    holdPayment,
    listing,
    native,
    record,
    refund,
    reports,
    sell,
    stopListening,
    tell,
  };
}

describe.each<Store>(['appStore', 'play'])('on %s', (store) => {
  describe('products', () => {
    it("come in the app's order at the store's prices", async () => {
      expect(await setUp(store).billing.getProducts()).toEqual([
        { id: 'dating', price: '1,99 €' },
        { id: 'career', price: '2,99 €' },
        { id: 'everyday', price: '3,99 €' },
        { id: 'bundle', price: '4,99 €' },
      ]);
    });

    it.each([{ code: 'networkError' }, { code: 'ok', products: [] }])(
      'reject on %j',
      async (answer) => {
        const { billing, native } = setUp(store);
        native.getProducts.mockResolvedValue(answer);
        await expect(billing.getProducts()).rejects.toThrow('no products');
      }
    );
  });

  describe('buying', () => {
    it('grants the product, and finishes it only when told to', async () => {
      const { billing, native } = setUp(store);

      const { granted } = reportOf(await billing.buy('bundle'));

      expect(native.purchase).toHaveBeenCalledWith(
        'app.daresay.journal.bundle'
      );
      expect(granted).toEqual([
        {
          productId: 'bundle',
          purchasedAt: '2027-02-10T09:00:00.000Z',
          transactionId: 'sale-1',
        },
      ]);
      expect(native.finish).not.toHaveBeenCalled();

      await billing.finish(granted[0]!);
      expect(native.finish).toHaveBeenCalledWith('sale-1');
    });

    it.each([
      ['userCancelled', 'cancelled'],
      ['networkError', 'unreachable'],
      ['productUnavailable', 'failed'],
      ['error', 'failed'],
    ])('turns %s into %s, and can be tried again', async (code, status) => {
      const { billing, native } = setUp(store);
      native.purchase.mockResolvedValueOnce({ code });

      expect(await billing.buy('dating')).toEqual({ status });
      expect(owned(reportOf(await billing.buy('dating')))).toEqual(['dating']);
    });

    it('fails without rejecting when native code throws', async () => {
      const { billing, native } = setUp(store);
      native.purchase.mockRejectedValue(new Error('No activity'));
      expect(await billing.buy('dating')).toEqual({ status: 'failed' });
    });

    it('opens one sheet for taps that come together', async () => {
      const { billing, native } = setUp(store);

      const [first, second, other] = await Promise.all([
        billing.buy('dating'),
        billing.buy('dating'),
        billing.buy('career'),
      ]);

      expect(native.purchase).toHaveBeenCalledTimes(1);
      expect(owned(reportOf(first))).toEqual(['dating']);
      expect(second).toEqual(first);
      expect(other).toEqual({ status: 'cancelled' });
    });

    it('neither grants nor revokes an unverified purchase', async () => {
      const { billing, native, sell } = setUp(store);
      native.purchase.mockResolvedValue({
        code: 'ok',
        purchases: [sell('dating', 'unverified')],
      });

      expect(await billing.buy('dating')).toEqual({ status: 'unverified' });

      const report = reportOf(await billing.refresh());
      expect(report.granted).toEqual([]);
      expect(report.revoked).not.toContain('dating');
    });

    it('grants what was paid for even if the listing then fails', async () => {
      const { billing, native } = setUp(store);
      native.getPurchases.mockResolvedValue({ code: 'error' });

      const report = reportOf(await billing.buy('career'));

      expect(owned(report)).toEqual(['career']);
      expect(report.revoked).toEqual([]);
    });

    it('keeps a purchase that the listing has not caught up with', async () => {
      const { billing, listing, native } = setUp(store);
      native.getPurchases.mockResolvedValue(listing([]));
      await billing.buy('career');

      const report = reportOf(await billing.refresh());

      expect(owned(report)).toEqual(['career']);
      expect(report.revoked).not.toContain('career');
    });

    it('is not undone by a slow refresh that began before it', async () => {
      const { billing, listing, native } = setUp(store);
      let answerLate = () => {};
      native.getPurchases.mockReturnValueOnce(
        new Promise((resolve) => (answerLate = () => resolve(listing([]))))
      );

      const refreshing = billing.refresh();
      const buying = billing.buy('career');
      await settle();
      answerLate();

      expect(owned(reportOf(await buying))).toEqual(['career']);
      expect(owned(reportOf(await refreshing))).toEqual(['career']);
    });
  });

  describe('a pending purchase', () => {
    it('unlocks nothing until it is approved', async () => {
      const { billing, holdPayment, reports, tell } = setUp(store);
      const approve = holdPayment('everyday');

      expect(await billing.buy('everyday')).toEqual({ status: 'pending' });
      expect(reportOf(await billing.refresh())).toMatchObject({
        granted: [],
        pending: ['everyday'],
      });

      tell(approve());
      await settle();
      expect(reports).toMatchObject([
        { granted: [{ productId: 'everyday' }], pending: [] },
      ]);
    });

    it('is granted and finished after a restart, if approved meanwhile', async () => {
      const { billing, holdPayment, native } = setUp(store);
      const approve = holdPayment('everyday');
      await billing.buy('everyday');
      const { id } = approve();

      const restarted = createBilling(native);
      const report = reportOf(await restarted.refresh());
      await restarted.finish(report.granted[0]!);

      expect(owned(report)).toEqual(['everyday']);
      expect(native.finish).toHaveBeenCalledWith(id);
    });
  });

  describe('what is owned', () => {
    it('comes back with Restore after a reinstall', async () => {
      const { billing, native } = setUp(store);
      await billing.buy('dating');
      await billing.buy('bundle');

      expect(owned(reportOf(await createBilling(native).restore()))).toEqual([
        'dating',
        'bundle',
      ]);
    });

    it('loses a refunded product and keeps the others', async () => {
      const { account, billing, refund } = setUp(store);
      await billing.buy('dating');
      await billing.buy('career');
      refund(account.purchases[0]!);

      const report = reportOf(await billing.refresh());

      expect(owned(report)).toEqual(['career']);
      expect(report.revoked).toContain('dating');
      expect(report.revoked).not.toContain('career');
    });

    it('holds a product that was refunded and bought again', async () => {
      const { billing, native, refund, sell } = setUp(store);
      refund(sell('dating'));
      await billing.buy('dating');

      const report = reportOf(await createBilling(native).refresh());

      expect(report.granted).toMatchObject([{ transactionId: 'sale-2' }]);
      expect(report.revoked).not.toContain('dating');
    });

    it('is not reported by a query that fails', async () => {
      const { billing, native } = setUp(store);
      native.getPurchases
        .mockResolvedValueOnce({ code: 'networkError' })
        .mockRejectedValueOnce(new Error('Gone'));

      expect(await billing.refresh()).toEqual({ status: 'unreachable' });
      expect(await billing.restore()).toEqual({ status: 'failed' });
      expect((await billing.refresh()).status).toBe('answered');
    });

    it('leaves out a product that this version does not sell', async () => {
      const { billing, sell } = setUp(store);
      sell('travel');
      expect(reportOf(await billing.refresh()).granted).toEqual([]);
    });
  });

  it('tells a listener nothing once it has stopped', async () => {
    const { reports, sell, stopListening, tell } = setUp(store);
    tell(sell('dating'));
    stopListening();
    await settle();
    expect(reports).toEqual([]);
  });
});

describe('on the App Store alone', () => {
  it('revokes nothing on an empty history, as when signed out', async () => {
    expect(reportOf(await setUp('appStore').billing.refresh()).revoked).toEqual(
      []
    );
  });

  it('prompts only from Restore, and reads the history after it', async () => {
    const { billing, native, sell } = setUp('appStore');
    native.sync!.mockImplementation(async () => {
      await settle();
      sell('bundle');
      return { code: 'ok' };
    });

    await billing.refresh();
    await billing.buy('dating');
    expect(native.sync).not.toHaveBeenCalled();

    expect(owned(reportOf(await billing.restore()))).toContain('bundle');
  });

  it.each([
    ['userCancelled', 'cancelled'],
    ['networkError', 'unreachable'],
  ])('ends a Restore whose sign-in meets %s as %s', async (code, status) => {
    const { billing, native } = setUp('appStore');
    native.sync!.mockResolvedValue({ code });
    expect(await billing.restore()).toEqual({ status });
  });

  it('reports a refund at once, ahead of the history', async () => {
    const { reports, sell, tell } = setUp('appStore');
    tell({ ...sell('career'), state: 'revoked' });
    await settle();
    expect(reports).toEqual([
      { granted: [], revoked: ['career'], pending: [] },
    ]);
  });

  it('keeps a product when the refund of its earlier purchase arrives late', async () => {
    const { refund, reports, sell } = setUp('appStore');
    const earlier = sell('career');
    sell('career');

    refund(earlier);
    await settle();

    expect(reports).toMatchObject([
      { granted: [{ transactionId: 'sale-2' }], revoked: [] },
    ]);
  });

  it('forgets an unanswered Ask to Buy on Restore', async () => {
    const { billing, holdPayment } = setUp('appStore');
    holdPayment('dating');
    await billing.buy('dating');
    expect(reportOf(await billing.restore()).pending).toEqual([]);
  });
});

describe('on Play alone', () => {
  it('takes silence as a refund only when the phone is online', async () => {
    const { account, billing, sell } = setUp('play');
    sell('career');

    account.online = false;
    expect(reportOf(await billing.refresh())).toMatchObject({
      granted: [{ productId: 'career' }],
      revoked: [],
    });

    account.online = true;
    expect(reportOf(await billing.refresh()).revoked).toEqual([
      'dating',
      'everyday',
      'bundle',
    ]);
  });

  it.each([
    ['billingUnavailable', 'failed'],
    ['serviceUnavailable', 'unreachable'],
    ['serviceDisconnected', 'unreachable'],
  ])(
    'does not believe the empty list that comes with %s',
    async (code, status) => {
      const { billing, listing, native } = setUp('play');
      native.getPurchases.mockResolvedValue({ ...listing([]), code });
      expect(await billing.refresh()).toEqual({ status });
    }
  );

  it('looks up what "already owned" stands for', async () => {
    const { billing, native, sell } = setUp('play');
    native.purchase.mockResolvedValue({ code: 'alreadyOwned' });
    sell('dating');
    sell('career', 'pending');

    expect(owned(reportOf(await billing.buy('dating')))).toEqual(['dating']);
    expect(await billing.buy('career')).toEqual({ status: 'pending' });
    expect(await billing.buy('bundle')).toEqual({ status: 'failed' });
  });

  it('stops waiting for a payment that was declined', async () => {
    const { account, billing, drop, holdPayment } = setUp('play');
    holdPayment('dating');
    await billing.buy('dating');
    drop(account.purchases[0]!);

    expect(reportOf(await billing.refresh())).toMatchObject({
      granted: [],
      pending: [],
    });
  });

  it('acknowledges until Play has taken it, and then no more', async () => {
    const { account, billing, native, record } = setUp('play');
    const entitlement = reportOf(await billing.buy('dating')).granted[0]!;

    native.finish.mockResolvedValueOnce({ code: 'networkError' });
    await expect(billing.finish(entitlement)).rejects.toThrow('networkError');
    await billing.finish(entitlement);
    expect(native.finish).toHaveBeenCalledTimes(2);

    record({ ...account.purchases[0]!, acknowledged: true });
    await billing.refresh();
    await billing.finish(entitlement);
    expect(native.finish).toHaveBeenCalledTimes(2);
  });
});
