import type { Messages } from './define';

export const templates = {} satisfies Messages;
