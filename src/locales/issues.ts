import type { Messages } from './define';

export const issues = {} satisfies Messages;
