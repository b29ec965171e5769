import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../../components/Hint';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { CoordinateFormat } from '../../../domain/coordinates/CoordinateFormat';
import { NOTATION_NAMES } from '../../../domain/coordinates/notations';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/metrics';

/** No example coordinates: a user could read one out as their position. */
const FORMAT_DESCRIPTIONS: Record<CoordinateFormat, string> = {
  plusCode: 'The shortest to read out',
  mgrs: 'Ground rescue and military',
  utm: 'The grid on many paper maps',
  latLon: 'Air and sea rescue',
};

export const CoordinateOrderList = observer(function CoordinateOrderList() {
  const { preferences } = useStores();
  const { coordOrder } = preferences.settings;

  function moveFormat(format: CoordinateFormat, targetIndex: number): void {
    const formats = coordOrder.filter((other) => other !== format);
    formats.splice(targetIndex, 0, format);
    void preferences.updateSettings({ coordOrder: formats });
  }

  return (
    <>
      <ListCard>
        {coordOrder.map((format, index) => (
          <ListRow
            key={format}
            title={`${index + 1}. ${NOTATION_NAMES[format]}`}
            detail={FORMAT_DESCRIPTIONS[format]}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="chevron-up"
                  label={`Move ${NOTATION_NAMES[format]} up`}
                  isDisabled={index === 0}
                  onPress={() => moveFormat(format, index - 1)}
                />
                <IconButton
                  icon="chevron-down"
                  label={`Move ${NOTATION_NAMES[format]} down`}
                  isDisabled={index === coordOrder.length - 1}
                  onPress={() => moveFormat(format, index + 1)}
                />
              </View>
            }
          />
        ))}
      </ListCard>
      <Hint icon="information-outline">
        Where only one format fits, as on the map, the first is shown.
      </Hint>
    </>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', margin: -SPACING.sm },
});
