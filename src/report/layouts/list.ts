// Jobs, clients and backups store these names, so never change or remove one that was released.
export { album } from './album';
export { inspection } from './inspection';
export { ledger } from './ledger';
export { report } from './report';
