// What stands in for content: loading, empty and failed, each saying what to do next.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { ApiError, messageOf } from '@/lib/api/api-error';
import { Button } from './button';
import { type IconName, IconTile } from './icon';
import { Text } from './text';

export const Loading = () => (
  <View style={styles.centre}>
    <ActivityIndicator aria-label="Loading" color={useTheme().primary.base} />
  </View>
);

export interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export const Empty = ({ icon, title, message, tone, action }: EmptyProps) => (
  <View style={styles.centre}>
    <IconTile name={icon} tone={tone} size={60} />
    <View style={styles.words}>
      <Text variant="heading" center>
        {title}
      </Text>
      {message && (
        <Text size={14} color="muted" center>
          {message}
        </Text>
      )}
    </View>
    {action && <Button {...action} />}
  </View>
);

export function Failed({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const retry = { label: 'Try again', onPress: onRetry };
  const message = messageOf(error);
  switch (error instanceof ApiError ? error.status : undefined) {
    case 0:
      return (
        <Empty icon="cloud-off" tone="neutral" title="Not saved on this device" message={message} action={retry} />
      );
    case 403:
      return <Empty icon="lock" tone="neutral" title="Not open to your role" message={message} />;
    case 400:
    case 404:
      return <Empty icon="search" tone="neutral" title="Not found" message={message} />;
    default:
      return <Empty icon="error" tone="danger" title="That didn’t load" message={message} action={retry} />;
  }
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data. What is cached outlasts a failed reload, unless the record is gone or now forbidden. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const withdrawn = query.error instanceof ApiError && [403, 404].includes(query.error.status);
  if (query.data !== undefined && !withdrawn) return children(query.data);
  return query.error ? <Failed error={query.error} onRetry={() => query.refetch()} /> : <Loading />;
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 32 },
  words: { gap: 4, maxWidth: 320 },
});
