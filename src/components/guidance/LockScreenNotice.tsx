import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import { Banner } from '../Banner';
import { usePermissionNotice } from '../permissions/usePermissionNotice';

/** Says why the off-trail warning may not reach a locked phone. */
export const LockScreenNotice = observer(function LockScreenNotice() {
  const { foregroundService } = useStores();
  const permissionNotice = usePermissionNotice(
    'notifications',
    'They warn you if you leave the trail while the phone is locked.',
  );

  if (foregroundService.hasFailed) {
    return (
      <Banner
        icon="cellphone-lock"
        title="Keep the app open"
        message="This phone will not warn you about leaving the trail while it is locked."
      />
    );
  }
  return permissionNotice && <Banner {...permissionNotice} />;
});
