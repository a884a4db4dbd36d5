export const fill = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;
