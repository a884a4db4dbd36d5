import { addressReplySchema, createdShareSchema, mediaTypeOf, REVOKE_KEY_HEADER } from '@tsuzuri/contract';
import type { Geocoder, ShareService } from '@/services/ports/links';
import type { ApiClient } from './client';
import { noContent } from './replies';

export const createShareService = (api: ApiClient): ShareService => ({
  create: (body) => api.request({ method: 'POST', path: '/v1/shares', body, reply: createdShareSchema }),
  upload: (shareId, { name, uri }, options) =>
    api.upload({
      path: `/v1/shares/${shareId}/files/${encodeURIComponent(name)}`,
      uri,
      mediaType: mediaTypeOf(name),
      ...options,
    }),
  remove: ({ id, revokeKey }) =>
    api.request({
      method: 'DELETE',
      path: `/v1/shares/${encodeURIComponent(id)}`,
      headers: { [REVOKE_KEY_HEADER]: revokeKey },
      reply: noContent,
    }),
});

export const createGeocoder = (api: ApiClient): Geocoder => ({
  async address({ lat, lng }) {
    const body = { lat, lng };
    return (await api.request({ method: 'POST', path: '/v1/geocode', body, reply: addressReplySchema }))
      .address;
  },
});
