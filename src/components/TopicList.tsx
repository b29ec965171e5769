import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

export function TopicList({ topics }: { topics: readonly Topic[] }) {
  return (
    <ListCard>
      {topics.map(({ icon, title, text }) => (
        <ListRow
          key={title}
          title={title}
          detail={text}
          leading={<IconBadge icon={icon} />}
        />
      ))}
    </ListCard>
  );
}
