/** Most urgent first. */
export const PRIORITIES = ['high', 'medium', 'low'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const ISSUE_STATUSES = ['open', 'resolved'] as const;
export type IssueStatus = (typeof ISSUE_STATUSES)[number];

export interface Issue {
  id: string;
  /** The visit on which it was found. Later visits show it, but never copy it. */
  jobId: string;
  description: string;
  priority: Priority;
  status: IssueStatus;
  photoId: string | null;
  createdAt: number;
  resolvedAt: number | null;
  updatedAt: number;
}

export const CHECK_RESULTS = ['good', 'watch', 'repair', 'notApplicable', 'unchecked'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export interface CheckItem {
  id: string;
  jobId: string;
  area: string;
  label: string;
  result: CheckResult;
  reading: string;
  note: string;
  photoId: string | null;
  order: number;
  updatedAt: number;
}

export interface Signature {
  jobId: string;
  signerName: string;
  imagePath: string;
  signedAt: number;
  /** A versioned digest of the property, date, photos and checks that were signed for. */
  digest: string;
  /** The same for the text and captions, whose change leaves the signature standing. */
  textDigest: string;
  /** When the text or a caption last changed after signing. */
  textUpdatedAt: number | null;
  updatedAt: number;
}
