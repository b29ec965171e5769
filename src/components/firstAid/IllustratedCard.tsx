import type { IllustrationId } from '../../data/firstAid/illustrations/illustrations';
import { useTheme } from '../../theme/theme';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Illustration } from './Illustration';

interface IllustratedCardProps {
  title: string;
  detail: string;
  thumbnail: IllustrationId;
  onPress(): void;
}

export function IllustratedCard({
  thumbnail,
  ...rowProps
}: IllustratedCardProps) {
  const { isLargeText } = useTheme();
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        leading={!isLargeText && <Illustration id={thumbnail} isThumbnail />}
      />
    </ListCard>
  );
}
