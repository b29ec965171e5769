import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStores } from '../hooks/useStores';
import { Paywall } from '../screens/Paywall/Paywall';
import { findProTool } from './proRoutes';
import type { RouteName } from './routes';

interface ProGateProps {
  route: RouteName;
  children: ReactElement;
}

/**
 * Wraps every route, so tiles, links and widgets pass the same check. The
 * paywall replaces a locked screen, and a purchase reveals that screen.
 */
export const ProGate = observer(function ProGate({
  route,
  children,
}: ProGateProps) {
  const { entitlement, sos } = useStores();
  const tool = findProTool(route);
  // A lapse never hides the control that stops a running signal.
  const isRunningSos = route === 'Sos' && sos.isRunning;
  return tool === null || entitlement.hasPro || isRunningSos ? (
    children
  ) : (
    <Paywall featuredTool={tool} />
  );
});
