import type { Messages } from './define';

export const settings = {} satisfies Messages;
