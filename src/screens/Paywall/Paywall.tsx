import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { Tool } from '../../data/tools';
import { PRO_TOOLS } from '../../navigation/proRoutes';

export function Paywall({ featuredTool }: { featuredTool: Tool }) {
  const tools = [
    featuredTool,
    ...PRO_TOOLS.filter((tool) => tool !== featuredTool),
  ];
  return (
    <Screen title="Backbearing Pro">
      <ListCard>
        {tools.map((tool) => (
          <ListRow
            key={tool.route}
            title={tool.name}
            detail={tool.summary}
            leading={<IconBadge icon={tool.icon} />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
