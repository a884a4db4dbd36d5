import type { CheckItem } from '@/types/findings';

export interface CheckGroup {
  area: string;
  checks: CheckItem[];
}

/** Areas in the order in which they first appear, each with its checks in the user's order. */
export function groupChecks(checks: CheckItem[]): CheckGroup[] {
  const areas = new Set(checks.map((check) => check.area));
  return [...areas].map((area) => ({ area, checks: checks.filter((check) => check.area === area) }));
}
