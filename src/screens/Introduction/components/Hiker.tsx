import { Circle, G, Path, Rect } from 'react-native-svg';
import type { SceneProps } from './SceneProps';

const POSES = {
  walking: {
    legs: 'M-2-44-9-23-19-5M2-44 13-26 15-5',
    boots: 'M-21-2h9M14-1h9',
    arm: 'M3-73 13-60 24-63',
    hand: { cx: 28, cy: -64 },
    heldItem: { d: 'M28-71 37 0', strokeWidth: 2 },
  },
  signaling: {
    legs: 'M-3-44-6-24-9-5M3-44 8-24 9-5',
    boots: 'M-11-1h9M8-1h9',
    arm: 'M3-73 19-77 28-88',
    hand: { cx: 30, cy: -91 },
    heldItem: { d: 'M33-94 29-103', strokeWidth: 6 },
  },
};

interface HikerProps extends SceneProps {
  pose: keyof typeof POSES;
  /** The position of the feet. */
  x: number;
  y: number;
}

export function Hiker({ colors, pose, x, y }: HikerProps) {
  const { legs, boots, arm, hand, heldItem } = POSES[pose];
  return (
    <G
      transform={`translate(${x} ${y}) scale(1.1)`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={legs} stroke={colors.treeShade} strokeWidth={10} />
      <Path d={boots} stroke={colors.outline} strokeWidth={6} />
      <Rect x={-27} y={-84} width={23} height={39} rx={8} fill={colors.wood} />
      <Rect
        x={-31}
        y={-68}
        width={11}
        height={17}
        rx={4}
        fill={colors.accentShade}
      />
      <Circle
        cx={-16}
        cy={-88}
        r={5}
        fill={colors.wood}
        stroke={colors.snow}
        strokeWidth={4}
      />
      <Path d="M2-73 0-50" stroke={colors.accent} strokeWidth={20} />
      <Circle cx={6} cy={-92} r={8.5} fill={colors.skin} />
      <Path
        d="M-2-96a8 8 0 0 1 16 0h6-26Z"
        fill={colors.outline}
        stroke={colors.outline}
        strokeWidth={2.5}
      />
      <Path {...heldItem} stroke={colors.outline} />
      <Circle {...hand} r={3.8} fill={colors.skin} />
      <Path d={arm} stroke={colors.accentShade} strokeWidth={7.5} />
    </G>
  );
}
