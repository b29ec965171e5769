import { observer } from 'mobx-react-lite';
import { Banner, type Notice } from '../../../components/Banner';
import { Hint } from '../../../components/Hint';
import { ListCard } from '../../../components/ListCard';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import { showToast } from '../../../components/ToastHost';
import { ToggleRow } from '../../../components/ToggleRow';
import {
  summarizeMedicalId,
  type MedicalId,
} from '../../../domain/medicalId/medicalId';
import { useStores } from '../../../hooks/useStores';
import { logError } from '../../../utils/logError';
import { IosWidgetSteps } from './IosWidgetSteps';
import { LockScreenPreview } from './LockScreenPreview';

export const LockScreenSection = observer(function LockScreenSection({
  record,
}: {
  record: MedicalId;
}) {
  const { medicalId, permissions, services } = useStores();
  const { platform } = services.device;
  const permissionNotice = usePermissionNotice(
    'notifications',
    'The lock screen shows your Medical ID as a notification.',
  );
  const failureNotice: Notice = {
    icon: 'bell-alert-outline',
    title: 'Could not update the lock screen',
    action: {
      label: 'Try again',
      onPress: () => medicalId.updateNotification(),
    },
  };
  const notice =
    (record.showOnLock ? permissionNotice : null) ??
    (medicalId.hasNotificationFailed ? failureNotice : null);

  async function handleToggle(isOn: boolean): Promise<void> {
    try {
      await medicalId.setShowOnLock(isOn);
    } catch (error) {
      logError('Saving showOnLock', error);
      showToast('Could not save that change. Try again.', 'danger');
      return;
    }
    if (isOn && permissions.getStatus('notifications') === 'notAsked') {
      await permissions.requestPermission('notifications');
    }
  }

  return (
    <>
      <ListCard>
        <ToggleRow
          icon="cellphone-lock"
          title="Lock screen"
          detail="Shows the summary in a notification that anyone can read without unlocking."
          isOn={record.showOnLock}
          onChange={(isOn) => void handleToggle(isOn)}
        />
      </ListCard>
      {notice && <Banner {...notice} />}
      <LockScreenPreview summary={summarizeMedicalId(record)} />
      {record.showOnLock && platform === 'ios' && <IosWidgetSteps />}
      {record.showOnLock && platform === 'android' && (
        <Hint icon="eye-check-outline">
          Lock your phone to check it. If it is missing, allow lock screen
          notifications in your phone's settings.
        </Hint>
      )}
    </>
  );
});
