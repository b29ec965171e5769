import { useState } from 'react';
import { REDUCED_MAX_ZOOM } from '../../domain/map/regionRules';
import { useStores } from '../../hooks/useStores';
import type { MapRegion } from '../../storage/records/mapRegion';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** The buttons of a region that is not ready. */
export function DownloadActions({ region }: { region: MapRegion }) {
  const { regions } = useStores();
  const [isCancelVisible, setIsCancelVisible] = useState(false);
  const canReduceZoom =
    region.failureReason === 'packLimit' && region.maxZoom > REDUCED_MAX_ZOOM;

  return (
    <>
      {canReduceZoom && (
        <Button
          label={`Download up to zoom ${REDUCED_MAX_ZOOM}`}
          onPress={() => regions.retryWithReducedZoom(region)}
        />
      )}
      <Columns>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={() => setIsCancelVisible(true)}
        />
        {region.state === 'failed' && (
          <Button
            label="Resume"
            variant={canReduceZoom ? 'secondary' : 'primary'}
            onPress={() => regions.resumeRegion(region.id)}
          />
        )}
      </Columns>
      <ConfirmSheet
        isDestructive
        title="Cancel this download?"
        message={`What has been downloaded of “${region.name}” will be removed.`}
        confirmLabel="Cancel download"
        cancelLabel="Keep it"
        isVisible={isCancelVisible}
        onClose={() => setIsCancelVisible(false)}
        onConfirm={() => regions.deleteRegion(region.id)}
      />
    </>
  );
}
