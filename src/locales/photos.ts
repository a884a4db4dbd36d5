import type { Messages } from './define';

export const photos = {} satisfies Messages;
