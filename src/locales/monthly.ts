import type { Messages } from './define';

export const monthly = {} satisfies Messages;
