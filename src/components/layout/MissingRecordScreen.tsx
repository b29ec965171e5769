import type { ComponentProps } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openRoute } from '../../navigation/openRoute';
import type { ParameterlessRouteName } from '../../navigation/routes';
import { CollectionLoader } from '../CollectionLoader';
import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';

interface MissingRecordScreenProps {
  /** Singular and capitalized: "Trip". */
  recordName: string;
  repository: ComponentProps<typeof CollectionLoader>['repository'];
  listRoute: ParameterlessRouteName;
}

/** A detail screen whose record is still loading or does not exist. */
export function MissingRecordScreen({
  recordName,
  repository,
  listRoute,
}: MissingRecordScreenProps) {
  const navigation = useAppNavigation();
  const itemsName = `${recordName.toLowerCase()}s`;
  return (
    <Screen title={recordName}>
      <CollectionLoader repository={repository} itemsName={itemsName}>
        <EmptyState
          icon="map-marker-question-outline"
          tone="warning"
          title={`${recordName} not found`}
          message="It was deleted, or it could not be opened."
          action={{
            label: `All ${itemsName}`,
            onPress: () => openRoute(navigation, listRoute),
          }}
        />
      </CollectionLoader>
    </Screen>
  );
}
