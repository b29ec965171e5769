import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { ChoiceSheet } from '../../../components/sheets/ChoiceSheet';
import { MenuSheet, type MenuItem } from '../../../components/sheets/MenuSheet';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { buildSmsUrl } from '../../../domain/emergency/buildSmsUrl';
import { formatDistressText } from '../../../domain/emergency/distressText';
import {
  EMERGENCY_NUMBERS,
  findEmergencyNumber,
} from '../../../domain/emergency/emergencyNumbers';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';

export const EmergencyContactButtons = observer(
  function EmergencyContactButtons() {
    const { device, location, preferences, services } = useStores();
    const [number, setNumber] = useState(() =>
      findEmergencyNumber(device.locale.countryCode),
    );
    const [openSheet, setOpenSheet] = useState<'number' | 'text' | null>(null);
    const closeSheet = () => setOpenSheet(null);
    const openUrl = useOpenUrl();

    function composeText(recipient: string): void {
      const body = formatDistressText(
        location.lastFix,
        device.battery?.level ?? null,
        preferences.formatter,
        services.clock.getNowMs(),
      );
      openUrl(
        buildSmsUrl(recipient, body, services.device.platform),
        'This device cannot send texts.',
      );
    }

    const textItems: MenuItem[] = [
      {
        title: 'Text someone you know',
        detail: `Ask them to call ${number.digits} for you.`,
        icon: 'account-outline',
        onPress: () => composeText(''),
      },
    ];
    if (number.textLimitation !== null) {
      textItems.unshift({
        title: `Text ${number.digits}`,
        detail: number.textLimitation,
        icon: 'message-alert-outline',
        onPress: () => composeText(number.digits),
      });
    }

    return (
      <>
        <Button
          label={`Call ${number.digits}`}
          icon="phone"
          variant="danger"
          onPress={() =>
            openUrl(`tel:${number.digits}`, 'This device cannot make calls.')
          }
        />
        <View style={styles.row}>
          <Button
            label="Text for help"
            icon="message-text-outline"
            variant="secondary"
            onPress={() => setOpenSheet('text')}
            style={styles.button}
          />
          <Button
            label="Abroad?"
            icon="earth"
            variant="secondary"
            onPress={() => setOpenSheet('number')}
            style={styles.button}
          />
        </View>
        <MenuSheet
          title="Text your position"
          items={textItems}
          isVisible={openSheet === 'text'}
          onClose={closeSheet}
        >
          <Hint icon="signal-cellular-1">
            A text can get through when a call cannot. Add what happened. Until
            someone replies, assume that it did not arrive.
          </Hint>
        </MenuSheet>
        <ChoiceSheet
          title="Where are you?"
          options={EMERGENCY_NUMBERS.map((value) => ({
            value,
            title: value.regionName,
            detail: value.digits,
          }))}
          selectedValue={number}
          onChange={setNumber}
          isVisible={openSheet === 'number'}
          onClose={closeSheet}
        />
      </>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
