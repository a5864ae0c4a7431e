import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="map-marker-question-outline"
        title="There is nothing at this address."
        action={<Button mode="contained" label="Go to Home" onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}
