import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';

import type { Api } from '../../data/server-connection';
import { recordCrash } from '../../data/telemetry';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/states';

/** Reports a render error to the server and offers a reload. */
export class CrashBoundary extends Component<{ api: Api; children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    recordCrash(this.props.api, error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="Reload to continue. Files that are waiting to upload are kept."
        action={<Button mode="contained" label="Reload" onPress={() => reloadAppAsync()} />}
      />
    );
  }
}
