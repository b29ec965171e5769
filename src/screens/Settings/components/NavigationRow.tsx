import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { openRoute } from '../../../navigation/openRoute';
import type { ParameterlessRouteName } from '../../../navigation/routes';

interface NavigationRowProps {
  route: ParameterlessRouteName;
  icon: IconName;
  title: string;
  detail?: string;
}

export function NavigationRow({
  route,
  icon,
  ...rowProps
}: NavigationRowProps) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...rowProps}
      leading={<Icon name={icon} />}
      onPress={() => openRoute(navigation, route)}
    />
  );
}
