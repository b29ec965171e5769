import { getElement } from '../../utils/arrays';
import type { SamplePlacement } from './drawOrder';
import type { IndexRange, Rope } from './KnotDiagram';
import { formatFragments, type Fragments } from './ropeFragments';
import type { SampledSpline } from './spline';
import { PATH_SCALE, type Material, type Stroke } from './Stroke';
import { EMPTY_PATH, tracePath, type PathSource } from './tracePath';

interface StrokeStyle
  extends
    Pick<Stroke, 'shade' | 'isRounded' | 'opacity'>,
    Pick<PathSource, 'shape' | 'overlapCount' | 'tipSampleCount'> {
  fragmentName: keyof Fragments;
  widthRatio: number;
  material?: Material;
}

const LINE = { fragmentName: 'vertices', shape: 'line' } as const;
const MARKS = { shape: 'marks', isRounded: true, overlapCount: 2 } as const;
const TIP = { ...LINE, tipSampleCount: 2, overlapCount: 3 } as const;

/** In paint order. */
const BODY_STYLES: StrokeStyle[] = [
  { ...LINE, shade: 'outline', widthRatio: 1.06, overlapCount: 0 },
  { ...LINE, shade: 'dark', widthRatio: 0.86, overlapCount: 1 },
  { ...LINE, shade: 'base', widthRatio: 0.62, overlapCount: 1 },
  { ...MARKS, fragmentName: 'highlights', shade: 'light', widthRatio: 0.17 },
  { ...MARKS, fragmentName: 'grooves', shade: 'outline', widthRatio: 0.035 },
  {
    ...MARKS,
    fragmentName: 'shadows',
    shade: 'outline',
    widthRatio: 0.9,
    overlapCount: 1,
    opacity: 0.22,
  },
];
const CHEVRON_STYLES: StrokeStyle[] = [
  {
    ...MARKS,
    fragmentName: 'chevrons',
    material: 'marker',
    shade: 'outline',
    widthRatio: 0.3,
  },
  {
    ...MARKS,
    fragmentName: 'chevrons',
    material: 'marker',
    shade: 'light',
    widthRatio: 0.17,
  },
];
const END_CAP_STYLES: StrokeStyle[] = [
  { ...TIP, shade: 'outline', widthRatio: 1.06, isRounded: true },
  { ...TIP, shade: 'base', widthRatio: 0.86, isRounded: true },
];
const END_BAND_STYLES: StrokeStyle[] = [
  { ...TIP, material: 'marker', shade: 'dark', widthRatio: 1 },
];

export interface LayeredStroke extends Stroke {
  layer: number;
}

/** The parts of a rope that share a layer and a colour. */
interface RopeSection {
  layer: number;
  isActive: boolean;
  ranges: IndexRange[];
}

/** Continues a range under its neighbours, so that the outline has no notch at a sharp bend. */
function extendUnderHigherLayers(
  { startIndex, endIndex }: IndexRange,
  layer: number,
  layers: readonly number[],
): IndexRange {
  return {
    startIndex:
      (layers[startIndex - 1] ?? -1) >= layer ? startIndex - 1 : startIndex,
    endIndex: (layers[endIndex + 1] ?? -1) >= layer ? endIndex + 1 : endIndex,
  };
}

function splitIntoSections(
  layers: readonly number[],
  activeRange: IndexRange,
): RopeSection[] {
  const sections: RopeSection[] = [];
  let section: RopeSection | undefined;
  for (let index = 0; index < layers.length - 1; index++) {
    const layer = Math.max(
      getElement(layers, index),
      getElement(layers, index + 1),
    );
    const isActive =
      index >= activeRange.startIndex && index < activeRange.endIndex;
    if (section?.layer === layer && section.isActive === isActive) {
      getElement(section.ranges, section.ranges.length - 1).endIndex++;
      continue;
    }
    section = sections.find(
      (other) => other.layer === layer && other.isActive === isActive,
    );
    if (!section) {
      section = { layer, isActive, ranges: [] };
      sections.push(section);
    }
    section.ranges.push({ startIndex: index, endIndex: index + 1 });
  }
  return sections.map((each) => ({
    ...each,
    ranges: each.ranges.map((range) =>
      extendUnderHigherLayers(range, each.layer, layers),
    ),
  }));
}

function selectMaterial(rope: Rope, isActive: boolean): Material {
  if (rope.isSecondary) {
    return isActive ? 'activeSecondaryRope' : 'secondaryRope';
  }
  return isActive ? 'activeRope' : 'rope';
}

export function createRopeStrokes(
  rope: Rope & SampledSpline,
  placements: readonly SamplePlacement[],
): LayeredStroke[] {
  const { samples, sampleIndexes, width, activeRange, isBight = false } = rope;
  const lastPointIndex = rope.points.length - 1;
  const revealRange = {
    startIndex: getElement(
      sampleIndexes,
      activeRange?.startIndex ?? lastPointIndex,
    ),
    endIndex: getElement(
      sampleIndexes,
      activeRange?.endIndex ?? lastPointIndex,
    ),
  };
  const leadIndex = isBight
    ? Math.round((revealRange.startIndex + revealRange.endIndex) / 2)
    : revealRange.endIndex;
  const fragments = formatFragments(samples, placements, width, leadIndex);
  const layers = placements.map((placement) => placement.layer);

  return splitIntoSections(layers, revealRange).flatMap(
    ({ layer, isActive, ranges }) => {
      const hasTip = !isBight && (isActive || !activeRange);
      const styles = [
        ...(hasTip ? END_CAP_STYLES : []),
        ...BODY_STYLES,
        ...(isActive ? CHEVRON_STYLES : []),
        ...(hasTip ? END_BAND_STYLES : []),
      ];
      return styles
        .map(
          ({
            fragmentName,
            shape,
            overlapCount,
            tipSampleCount,
            widthRatio,
            ...paint
          }): LayeredStroke => {
            const source = {
              shape,
              fragments: fragments[fragmentName],
              ranges,
              overlapCount,
              tipSampleCount,
              revealRange,
              isBight,
            };
            return {
              layer,
              path: tracePath(source, 1),
              width: width * widthRatio * PATH_SCALE,
              material: selectMaterial(rope, isActive),
              source: isActive ? source : undefined,
              ...paint,
            };
          },
        )
        .filter(
          (stroke) =>
            stroke.source?.tipSampleCount || stroke.path !== EMPTY_PATH,
        );
    },
  );
}
