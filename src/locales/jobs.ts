import type { Messages } from './define';

export const jobs = {} satisfies Messages;
