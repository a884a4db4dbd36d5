import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Credits } from '@/services/ports/paid';
import { createBilling } from '@/services/purchases/createBilling';
import { createAppStore } from './appStore';
import { createPlayStore } from './playStore';

export const createStoreBilling = (credits: Credits) =>
  createBilling(Platform.OS === 'ios' ? createAppStore(iap) : createPlayStore(iap), credits);
