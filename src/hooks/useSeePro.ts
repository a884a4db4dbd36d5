import { useRouter } from 'expo-router';

/** Opens the store with Pro at the top. */
export function useSeePro() {
  const router = useRouter();
  return () => router.push('/store?first=pro');
}
