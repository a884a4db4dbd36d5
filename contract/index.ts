export * from './addresses';
export * from './characters';
export * from './errors';
export * from './installs';
export * from './sharedReport';
export * from './shares';
export * from './paid';
