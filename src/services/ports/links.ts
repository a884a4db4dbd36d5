import type { CreatedShare, NewShare } from '@tsuzuri/contract';
import type { Position } from './system';

export interface UploadOptions {
  signal?: AbortSignal;
  onProgress?: (bytesSent: number) => void;
}

/** One call to the server each, failing with a `ServerError`. Retries and rollback are the caller's. */
export interface ShareService {
  create(share: NewShare): Promise<CreatedShare>;
  /** The link opens when the last listed file has arrived. Sending a file twice does no harm. */
  upload(shareId: string, file: { name: string; uri: string }, options?: UploadOptions): Promise<void>;
  /** Resolves once the share is gone, also if it already was. */
  remove(share: { id: string; revokeKey: string }): Promise<void>;
}

export interface Geocoder {
  /** Fails with a `ServerError`, of status 404 if no address is known nearby. */
  address(position: Position): Promise<string>;
}
