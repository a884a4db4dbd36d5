export interface ShareLink {
  /** The server's id for the share. */
  id: string;
  /** The job may be gone: a link outlives it until the server confirms the revoke. */
  jobId: string;
  url: string;
  token: string;
  revokeKey: string;
  /** Of what was shared, to tell when the job has changed since. */
  digest: string;
  /** Each photo behind the link by id, with a digest of the masks that it had then. */
  photoMasks: Record<string, string>;
  createdAt: number;
  expiresAt: number;
  revoked: boolean;
  updatedAt: number;
}
