import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getUserMessage, isAccessError } from '../data/errors';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { SecondaryText } from './text';
import { useAppTheme } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** The next step. */
  hint?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={40} color={useAppTheme().colors.primary} />
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {hint !== undefined && <SecondaryText style={styles.text}>{hint}</SecondaryText>}
      {action}
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={useAppTheme().colors.primary} />
    </View>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. A refusal also hides cached data. */
export function QueryView<Data>({
  query: { data, error, isPaused, refetch },
  children,
}: QueryViewProps<Data>): ReactNode {
  if (isAccessError(error))
    return (
      <EmptyState
        icon="lock-outline"
        title={getUserMessage(error)}
        hint="It belongs to someone else or no longer exists."
      />
    );
  if (data !== undefined) return children(data);
  if (isPaused)
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Not saved on this device"
        hint="It will load when the connection returns."
      />
    );
  if (error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={getUserMessage(error)}
        action={<Button label="Retry" onPress={refetch} />}
      />
    );
  return <LoadingState />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
  text: { textAlign: 'center', maxWidth: 360 },
});
