import type { Messages } from './define';

export const camera = {} satisfies Messages;
