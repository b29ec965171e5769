import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import type { CollectionRepository } from '../storage/CollectionRepository';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface CollectionLoaderProps {
  repository: Pick<CollectionRepository<{ id: string }>, 'status' | 'load'>;
  /** Plural and lower case: "trips". */
  itemsName: string;
  children: ReactNode;
}

/** Loads a collection, and shows its loading and failed states instead of `children`. */
export const CollectionLoader = observer(function CollectionLoader({
  repository,
  itemsName,
  children,
}: CollectionLoaderProps) {
  useEffect(() => {
    void repository.load();
  }, [repository]);

  if (repository.status === 'loading') {
    return <LoadingState label={`Opening your ${itemsName}`} />;
  }
  if (repository.status === 'failed') {
    return (
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title={`Could not open your ${itemsName}`}
        message="They are still saved on this phone."
        action={{ label: 'Try again', onPress: () => repository.load() }}
      />
    );
  }
  return <>{children}</>;
});
