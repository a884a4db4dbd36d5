import type { Messages } from './define';

export const signature = {} satisfies Messages;
