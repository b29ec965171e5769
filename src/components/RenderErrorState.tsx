import { EmptyState } from './EmptyState';

export function RenderErrorState({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This screen stopped working"
      message="Your data is safe, and recording, check-in and SOS keep running."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
