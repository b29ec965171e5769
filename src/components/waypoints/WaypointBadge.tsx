import { getWaypointIcon } from '../../data/waypointIcons';
import { IconBadge } from '../IconBadge';

interface WaypointBadgeProps {
  iconId: string;
  size?: number;
}

export function WaypointBadge({ iconId, size }: WaypointBadgeProps) {
  return (
    <IconBadge
      icon={getWaypointIcon(iconId).glyph}
      tone={iconId === 'danger' ? 'danger' : 'success'}
      size={size}
    />
  );
}
