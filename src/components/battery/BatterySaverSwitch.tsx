import { observer } from 'mobx-react-lite';
import { useStores } from '../../hooks/useStores';
import { ToggleRow } from '../ToggleRow';

export const BatterySaverSwitch = observer(function BatterySaverSwitch() {
  const { preferences } = useStores();
  return (
    <ToggleRow
      icon="battery-heart-variant"
      title="Battery saver"
      detail="A dark screen and fewer GPS fixes. Recording and check-in keep running."
      isOn={preferences.settings.batterySaverOn}
      onChange={(batterySaverOn) =>
        void preferences.updateSettings({ batterySaverOn })
      }
    />
  );
});
