import type { Messages } from './define';

export const checks = {} satisfies Messages;
