import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';

import { dismissScreens } from '@/components/ui/navigation';

/** A `Redirect` that also closes the screens under the present one, so that Back does not return to them. */
export function DismissRedirect({ href }: { href: Href }): null {
  useFocusEffect(
    useCallback(() => {
      dismissScreens();
      router.replace(href);
    }, [href]),
  );
  return null;
}
