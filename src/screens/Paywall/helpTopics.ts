import type { HelpTopic } from '../../components/layout/HelpButton';
import { TOOLS } from '../../data/tools';
import { OFFLINE_GRACE_DAYS } from '../../domain/entitlement/entitlement';
import { PRO_TOOLS } from '../../navigation/proRoutes';

const FREE_TOOL_NAMES = TOOLS.filter((tool) => !PRO_TOOLS.includes(tool)).map(
  (tool) => tool.name,
);

export const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'lock-open-variant-outline',
    title: 'What is free',
    text: `${FREE_TOOL_NAMES.join(', ')}, Get help and the steady light.`,
  },
  {
    icon: 'wifi-off',
    title: 'Pro needs no signal',
    text: `If your renewal date passes on a trip, Pro stays open for ${OFFLINE_GRACE_DAYS} more days. Open the app online before you leave.`,
  },
  {
    icon: 'content-save-outline',
    title: 'If Pro ends',
    text: 'Nothing is deleted, a running SOS or recording carries on, and you can still export your data in Settings.',
  },
];
