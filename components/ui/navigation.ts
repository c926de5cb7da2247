import { router } from 'expo-router';

/** Goes to Home when the screen was opened by a link or a reload and has nothing under it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function dismissScreens(): void {
  if (router.canDismiss()) router.dismissAll();
}
