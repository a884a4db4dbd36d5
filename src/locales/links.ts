import type { Messages } from './define';

export const links = {} satisfies Messages;
