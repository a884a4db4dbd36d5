import { PRIORITIES, type Issue } from '@/types/findings';

/** High, medium, low, then oldest first: the order of every list of issues. */
export const byUrgency = (a: Issue, b: Issue) =>
  PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) || a.createdAt - b.createdAt;
