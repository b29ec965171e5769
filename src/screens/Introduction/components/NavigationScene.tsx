import { Circle, G, Path, Rect } from 'react-native-svg';
import { Hiker } from './Hiker';
import { Landscape } from './Landscape';
import type { SceneProps } from './SceneProps';

/** A hiker walks to a pinned camp under a GPS satellite. */
export function NavigationScene({ colors }: SceneProps) {
  const sky = (
    <G fill="none" strokeLinecap="round">
      <Circle cx={296} cy={84} r={44} fill={colors.light} opacity={0.25} />
      <Circle cx={296} cy={84} r={28} fill={colors.light} />
      <Path
        d="M150 112h52M166 102h20M300 136h70M322 126h24"
        stroke={colors.light}
        strokeWidth={13}
        opacity={0.7}
      />
      <G transform="translate(78 62) rotate(-18)">
        <Path d="M-20 0h40" stroke={colors.wood} strokeWidth={2} />
        <Path d="M-42-8h27V8h-27ZM15-8h27V8H15Z" fill={colors.peakShade} />
        <Path d="M-33-8V8M-24-8V8M24-8V8M33-8V8" stroke={colors.skyTop} />
        <Rect
          x={-9}
          y={-12}
          width={18}
          height={24}
          rx={4}
          fill={colors.accent}
        />
        <Path
          d="M-8 22q8 6 16 0M-15 32q15 11 30 0M-22 42q22 16 44 0"
          stroke={colors.light}
          strokeWidth={3}
        />
      </G>
    </G>
  );
  return (
    <Landscape colors={colors} sky={sky}>
      <Path
        d="M150 366C186 350 224 344 221 324 218 306 166 306 199 287"
        fill="none"
        stroke={colors.accentShade}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray={[0.1, 9]}
      />
      <Path d="M208 256h28l20 30h-48Z" fill={colors.accentShade} />
      <Path d="M208 256 228 286h-42Z" fill={colors.accent} />
      <Path d="M208 268 215 286h-15Z" fill={colors.outline} />
      <Path
        d="M208 250c-9-12-16-19-16-28a16 16 0 0 1 32 0c0 9-7 16-16 28Z"
        fill={colors.light}
      />
      <Circle cx={208} cy={222} r={7} fill={colors.accentShade} />
      <Hiker colors={colors} pose="walking" x={112} y={386} />
    </Landscape>
  );
}
