import { observer } from 'mobx-react-lite';
import { useCallback, useRef, useState } from 'react';
import { Banner, type Notice } from '../../../components/Banner';
import { Button, type ButtonAction } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { EmptyState } from '../../../components/EmptyState';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import { useStores } from '../../../hooks/useStores';
import type { CameraHandle } from '../../../services/CameraViewProps';
import { logError } from '../../../utils/logError';
import { SUBJECT_DETAILS } from '../subjectDetails';
import { IdentifierFrame } from './IdentifierFrame';
import { MissingModelNotice } from './MissingModelNotice';
import { SubjectPicker } from './SubjectPicker';
import { Viewfinder } from './Viewfinder';

const NO_CAMERA_NOTICE: Notice = {
  icon: 'camera-off-outline',
  title: 'The camera is not available',
  message: 'You can still pick a photo from your library.',
};

/** `notice` says why the camera cannot be used, and is null while it can. */
function useCameraNotice() {
  const { permissions } = useStores();
  const [hasFailed, setHasFailed] = useState(false);
  let notice = usePermissionNotice(
    'camera',
    'Photos are checked on this phone and never uploaded.',
  );
  if (permissions.getStatus('camera') === 'unavailable') {
    notice = NO_CAMERA_NOTICE;
  } else if (hasFailed) {
    notice ??= {
      ...NO_CAMERA_NOTICE,
      action: { label: 'Try again', onPress: () => setHasFailed(false) },
    };
  }
  const handleCameraError = useCallback((error: Error) => {
    logError('Running the camera session', error);
    setHasFailed(true);
  }, []);
  return { notice, handleCameraError };
}

export const CaptureView = observer(function CaptureView() {
  const { identifier } = useStores();
  const cameraRef = useRef<CameraHandle>(null);
  const { notice, handleCameraError } = useCameraNotice();

  async function handleShutterPress(): Promise<void> {
    if (cameraRef.current) {
      await identifier.identifyPhoto(await cameraRef.current.capturePhoto());
    }
  }

  const cameraAction: ButtonAction | undefined = notice
    ? notice.action
    : {
        label: 'Take photo',
        icon: 'camera-outline',
        onPress: handleShutterPress,
      };

  return (
    <IdentifierFrame
      actions={
        <Columns>
          <Button
            variant={cameraAction ? 'secondary' : 'primary'}
            label="Pick photo"
            icon="image-outline"
            onPress={() => identifier.identifyPickedPhoto()}
          />
          {cameraAction && <Button {...cameraAction} />}
        </Columns>
      }
    >
      {identifier.state.status === 'photoFailed' && (
        <Banner
          tone="danger"
          icon="image-broken-variant"
          title="That photo could not be opened"
          message="It may be damaged or too narrow, or your storage may be full. Try another."
        />
      )}
      <MissingModelNotice />
      <SubjectPicker />
      {notice ? (
        <EmptyState {...notice} action={undefined} />
      ) : (
        <Viewfinder
          ref={cameraRef}
          tip={SUBJECT_DETAILS[identifier.subject].tip}
          onError={handleCameraError}
        />
      )}
    </IdentifierFrame>
  );
});
