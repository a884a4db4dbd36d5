import type { Messages } from './define';

export const backup = {} satisfies Messages;
