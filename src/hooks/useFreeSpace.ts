import { measureFreeSpace } from '@/services/storage/space';
import { useMeasured } from './useMeasured';

export const useFreeSpace = () => useMeasured('freeSpace', ['photos'], measureFreeSpace);
