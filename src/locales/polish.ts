import type { Messages } from './define';

export const polish = {} satisfies Messages;
