import type { Messages } from './define';

export const storage = {} satisfies Messages;
