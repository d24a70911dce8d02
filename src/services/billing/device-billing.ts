import { requireNativeModule } from 'expo';

import { type Billing } from './billing';
import { createBilling } from './create-billing';
import { type NativeBilling } from './native-billing';

export function createDeviceBilling(): Billing {
  return createBilling(requireNativeModule<NativeBilling>('DaresayBilling'));
}
