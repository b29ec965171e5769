import { Circle, G, Path, Rect } from 'react-native-svg';
import { Hiker } from './Hiker';
import { Landscape } from './Landscape';
import type { SceneProps } from './SceneProps';

const CHECKLIST_LINE_WIDTHS = [44, 32, 39];

/** A hiker passes a completed checklist on the trailhead's notice board. */
export function TrailheadScene({ colors }: SceneProps) {
  const sky = (
    <G fill={colors.light}>
      <Circle cx={156} cy={170} r={104} opacity={0.14} />
      <Circle cx={156} cy={170} r={70} opacity={0.22} />
      <Circle cx={156} cy={170} r={40} />
      <Path
        d="M250 62q8-8 14 1 6-9 14-1M286 84q6-6 11 1 5-7 11-1M292 46q5-5 9 1 4-6 9-1"
        fill="none"
        stroke={colors.wood}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
  return (
    <Landscape colors={colors} sky={sky}>
      <G
        transform="translate(212 254)"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M10 0V128M94 0V128" stroke={colors.wood} strokeWidth={8} />
        <Rect width={104} height={92} rx={5} fill={colors.wood} />
        <Path d="M-12 2 6-18H98L116 2Z" fill={colors.accentShade} />
        <Rect x={8} y={9} width={88} height={75} rx={4} fill={colors.light} />
        {CHECKLIST_LINE_WIDTHS.map((lineWidth, index) => (
          <G
            key={index}
            transform={`translate(25 ${25 + 22 * index})`}
            fill="none"
          >
            <Circle r={8} fill={colors.tree} />
            <Path d="M-3.5 0-1 3 4-3" stroke={colors.light} strokeWidth={2} />
            <Path
              d={`M17 0h${lineWidth}`}
              stroke={colors.farRidge}
              strokeWidth={6}
            />
          </G>
        ))}
      </G>
      <Hiker colors={colors} pose="walking" x={116} y={386} />
    </Landscape>
  );
}
