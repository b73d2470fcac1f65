import { useRouter } from 'expo-router';

/** Goes back, or to the Dashboard when a link or an alert opened the app on this screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
