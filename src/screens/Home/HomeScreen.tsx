import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TOOL_SECTIONS } from '../../data/tools';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { HomeHeader } from './components/HomeHeader';
import { StatusStrip } from './components/StatusStrip';
import { ToolGrid } from './components/ToolGrid';

export function HomeScreen() {
  useLocationWatch('status');
  return (
    <ScreenFrame header={<HomeHeader />}>
      <StatusStrip />
      {TOOL_SECTIONS.map((section) => (
        <ToolGrid key={section.title} section={section} />
      ))}
    </ScreenFrame>
  );
}
