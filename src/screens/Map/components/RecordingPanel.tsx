import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { StopTripSheet } from '../../../components/trips/StopTripSheet';
import { useStartRecording } from '../../../components/trips/useStartRecording';
import { AddWaypointSheet } from '../../../components/waypoints/AddWaypointSheet';
import { useStores } from '../../../hooks/useStores';
import { RecordingFigures } from './RecordingFigures';

/** Record and Resume are at the left and Pause at the right, so that a double tap cannot pause the trip. */
export const RecordingPanel = observer(function RecordingPanel() {
  const { recording } = useStores();
  const [isAddVisible, setIsAddVisible] = useState(false);
  const [isStopVisible, setIsStopVisible] = useState(false);
  const startRecording = useStartRecording();

  return (
    <>
      {recording.tripId === null && (
        <Columns>
          <Button
            label="Record"
            icon="record-circle-outline"
            onPress={startRecording}
          />
          <Button
            label="Waypoint"
            icon="map-marker-plus-outline"
            variant="secondary"
            onPress={() => setIsAddVisible(true)}
          />
        </Columns>
      )}
      {recording.isRecording && <RecordingFigures />}
      {recording.tripId !== null && !recording.isRecording && (
        <Columns>
          <Button
            label="Resume"
            icon="play"
            variant="success"
            onPress={() => recording.resumeTrip()}
          />
          <Button
            label="Stop"
            icon="stop"
            variant="secondary"
            onPress={() => setIsStopVisible(true)}
          />
        </Columns>
      )}
      <AddWaypointSheet
        isVisible={isAddVisible}
        onClose={() => setIsAddVisible(false)}
      />
      <StopTripSheet
        isVisible={isStopVisible}
        onClose={() => setIsStopVisible(false)}
      />
    </>
  );
});
