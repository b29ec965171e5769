import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';
import type { CameraToggle } from '../useCameraToggle';

/** Switches between the camera and the plain sky, and asks for a missing permission. */
export const CameraButton = observer(function CameraButton({
  camera,
}: {
  camera: CameraToggle;
}) {
  const { permissions } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const notice = usePermissionNotice(
    'camera',
    'The camera shows the real sky behind the markers. Nothing is recorded.',
  );

  function handlePress(): void {
    camera.setIsEnabled(!camera.isOn);
    setIsSheetVisible(notice !== null);
  }

  if (permissions.getStatus('camera') === 'unavailable') {
    return null;
  }
  return (
    <View style={styles.corner}>
      <IconButton
        isFloating
        icon={camera.isOn ? 'camera-off-outline' : 'camera-outline'}
        label={camera.isOn ? 'Turn camera off' : 'Turn camera on'}
        onPress={handlePress}
      />
      {notice?.action && (
        <ConfirmSheet
          isVisible={isSheetVisible}
          title={notice.title}
          message={notice.message ?? ''}
          confirmLabel={notice.action.label}
          cancelLabel="Keep the plain sky"
          onConfirm={notice.action.onPress}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
