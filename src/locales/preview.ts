import type { Messages } from './define';

export const preview = {} satisfies Messages;
