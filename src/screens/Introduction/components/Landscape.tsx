import { useId, type ReactNode } from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { SceneProps } from './SceneProps';

/** `[x, y, scale]` of each tree's base, from back to front. */
const TREES = [
  [18, 262, 0.36],
  [34, 259, 0.44],
  [52, 261, 0.34],
  [68, 262, 0.28],
  [286, 263, 0.32],
  [303, 260, 0.42],
  [320, 260, 0.34],
  [40, 318, 0.8],
  [12, 340, 1.25],
  [322, 322, 0.75],
  [350, 352, 1.3],
] as const;

interface LandscapeProps extends SceneProps {
  /** Drawn behind the mountains. */
  sky: ReactNode;
  children: ReactNode;
}

/** A valley in a 360 × 400 view box. A short container crops the sky. */
export function Landscape({ colors, sky, children }: LandscapeProps) {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 400"
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.skyTop} />
          <Stop offset="1" stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={240} fill={`url(#${gradientId})`} />
      {sky}
      <Path
        d="M0 190 28 172 70 204 150 176 210 210 306 168 334 188 360 176V290H0Z"
        fill={colors.farRidge}
      />
      <Path
        d="M0 236 48 190 60 194 96 152 156 212 196 160 206 164 236 116 286 186 298 182 360 238V300H0Z"
        fill={colors.peak}
      />
      <Path
        d="M236 116 286 186 298 182 360 238V300H262L240 222 252 192 232 164ZM96 152 156 212 196 290H116L98 226 106 200 92 180Z"
        fill={colors.peakShade}
      />
      <Path
        d="M236 116 263 154 250 149 242 162 231 148 222 156 216 148ZM96 152 118 174 106 172 98 182 90 171 78 173Z"
        fill={colors.snow}
      />
      <Path
        d="M0 254Q70 236 150 262T270 258 360 246V400H0Z"
        fill={colors.hill}
      />
      <Path d="M0 306Q90 272 200 284T360 292V400H0Z" fill={colors.meadow} />
      <Path d="M0 352Q70 330 150 362T360 344V400H0Z" fill={colors.foreground} />
      <Path
        d="M44 400C80 350 206 346 204 324 202 308 150 306 196 284L206 285C174 304 236 302 238 326 240 356 168 366 160 400Z"
        fill={colors.trail}
      />
      {TREES.map(([x, y, scale]) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Path
            d="M0-84 13-58H7L20-34H12L26-9H-26L-12-34H-20L-7-58H-13Z"
            fill={colors.tree}
          />
          <Path
            d="M0-84 13-58H7L20-34H12L26-9H3V0H-3V-9H0Z"
            fill={colors.treeShade}
          />
        </G>
      ))}
      {children}
    </Svg>
  );
}
