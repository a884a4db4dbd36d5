import type { Messages } from './define';

export const store = {} satisfies Messages;
