import { Platform } from 'react-native';

import { getStoreBillingModule } from '../../../modules/store-billing';
import type { Billing } from './Billing';
import { createStoreBilling } from './storeBilling';

export function createDeviceBilling(): Billing {
  return createStoreBilling(getStoreBillingModule(), Platform.OS === 'ios' ? 'apple' : 'google');
}
