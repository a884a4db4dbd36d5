import type { Services } from '@/services/services';
import type { ApiClient } from './api/client';
import { createCreditsApi } from './api/credits';
import { createGeocoder, createShareService } from './api/links';

export type ServerServices = Pick<Services, 'shares' | 'geocoder' | 'credits'>;

export const createServerServices = (api: ApiClient): ServerServices => ({
  shares: createShareService(api),
  geocoder: createGeocoder(api),
  credits: createCreditsApi(api),
});
