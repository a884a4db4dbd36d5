import type { Messages } from './define';

export const documents = {} satisfies Messages;
