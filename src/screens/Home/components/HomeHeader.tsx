import dayjs from 'dayjs';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Logo } from '../../../components/Logo';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { FontScaleLimit } from '../../../theme/FontScaleLimit';
import { SPACING } from '../../../theme/metrics';

export const HomeHeader = observer(function HomeHeader() {
  const { time } = useStores();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <Logo size={42} />
      <View style={styles.title}>
        <FontScaleLimit maxFontScale={1.1}>
          <AppText role="heading" variant="title">
            Backbearing
          </AppText>
          <AppText variant="caption" color="textMuted">
            {dayjs(time.coarseNowMs).format('dddd D MMMM')}
          </AppText>
        </FontScaleLimit>
      </View>
      <IconButton
        icon="magnify"
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.md },
});
