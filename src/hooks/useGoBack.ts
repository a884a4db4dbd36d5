import { useRouter } from 'expo-router';

/** A screen that was opened by its address has nothing behind it, so back leads home. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
