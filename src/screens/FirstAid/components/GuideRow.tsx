import { Illustration } from '../../../components/firstAid/Illustration';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { FirstAidGuideId } from '../../../data/firstAid/FirstAidGuideId';
import { FIRST_AID_GUIDES } from '../../../data/firstAid/firstAidGuides';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTheme } from '../../../theme/theme';

export function GuideRow({ guideId }: { guideId: FirstAidGuideId }) {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { title, summary, thumbnail } = FIRST_AID_GUIDES[guideId];
  return (
    <ListCard>
      <ListRow
        title={title}
        detail={summary}
        leading={!isLargeText && <Illustration id={thumbnail} isThumbnail />}
        onPress={() => navigation.navigate('FirstAidGuide', { guideId })}
      />
    </ListCard>
  );
}
