import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { BUTTON_HEIGHT, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Touchable, type TouchableProps } from '../Touchable';

interface FooterButtonProps extends Omit<TouchableProps, 'style'> {
  backgroundColor: ColorName;
}

export function FooterButton({
  backgroundColor,
  ...touchableProps
}: FooterButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.button, { backgroundColor: colors[backgroundColor] }]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: '19%',
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
