import { Circle, G, Path } from 'react-native-svg';
import { Hiker } from './Hiker';
import { Landscape } from './Landscape';
import type { SceneProps } from './SceneProps';

/** `[x, y, radius]` of each star. */
const STARS = [
  [22, 34, 1.2],
  [30, 128, 1],
  [104, 26, 1.6],
  [116, 112, 1.2],
  [142, 58, 1],
  [160, 140, 1.4],
  [188, 24, 1],
  [246, 36, 1.5],
  [296, 20, 1],
  [336, 44, 1.3],
  [326, 132, 1.1],
] as const;

/** A hiker flashes S-O-S with a phone's light after dark. */
export function SignalScene({ colors }: SceneProps) {
  const sky = (
    <G fill={colors.light}>
      {STARS.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} opacity={0.8} />
      ))}
      <Path d="M62 50a22 22 0 1 0 22 30 19 19 0 0 1-22-30Z" />
      <Path
        d="M164 84h.1m12 0h.1m12 0h.1m18 0h14m12 0h14m12 0h14m18 0h.1m12 0h.1m12 0h.1"
        stroke={colors.accent}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </G>
  );
  return (
    <Landscape colors={colors} sky={sky}>
      <G fill={colors.light} transform="translate(158 272)">
        <Path d="M0 0 90-272H202V-70Z" opacity={0.1} />
        <Path d="M0 0 170-272H202V-140Z" opacity={0.14} />
        <Circle r={44} opacity={0.1} />
        <Circle r={26} opacity={0.2} />
        <Circle r={11} />
      </G>
      <Hiker colors={colors} pose="signaling" x={120} y={384} />
    </Landscape>
  );
}
