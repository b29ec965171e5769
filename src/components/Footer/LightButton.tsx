import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useStores } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { showToast } from '../ToastHost';
import { FooterButton } from './FooterButton';

export const LightButton = observer(function LightButton() {
  const { torch } = useStores();
  const isOn = torch.isSteadyLightOn;
  const hasFailed = isOn && torch.hasFailed;
  const color = isOn ? 'onAccent' : 'text';

  useEffect(() => {
    if (hasFailed) {
      showToast(
        'The light is not responding. The camera may be busy or the phone too hot.',
        'warning',
      );
    }
  }, [hasFailed]);

  function handlePress(): void {
    if (torch.isHeldBySos) {
      showToast('The light is flashing SOS.', 'neutral');
    } else {
      torch.setSteadyLight(!isOn);
    }
  }

  return (
    <FooterButton
      aria-label={isOn ? 'Turn light off' : 'Turn light on'}
      backgroundColor={isOn ? 'accent' : 'successSurface'}
      onPress={handlePress}
    >
      <Icon name="flashlight" color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={1}>
        {isOn ? 'On' : 'Light'}
      </AppText>
    </FooterButton>
  );
});
