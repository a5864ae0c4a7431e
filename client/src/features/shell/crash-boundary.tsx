import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';

import type { Api } from '../../data/server-connection';
import { recordCrash } from '../../data/telemetry';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

/** Reports a render error to the server and offers a reload. */
export class CrashBoundary extends Component<{ api: Api; children: ReactNode }, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  override componentDidCatch(error: Error): void {
    void recordCrash(this.props.api, error);
  }

  override render(): ReactNode {
    if (this.state.error === undefined) return this.props.children;
    return (
      <Screen title="Lesson Tracker" navigation={router.canGoBack() ? 'back' : 'none'}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          hint="Reload to continue. Files that are waiting to upload are kept."
          action={<Button mode="contained" label="Reload" onPress={() => reloadAppAsync()} />}
        />
      </Screen>
    );
  }
}
