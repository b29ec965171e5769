import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';

export function ProBadge() {
  return (
    <View style={useStyles().badge}>
      <AppText variant="badge" color="tileTop">
        Pro
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.text,
  },
}));
