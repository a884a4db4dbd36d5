import type { Messages } from './define';

export const clients = {} satisfies Messages;
