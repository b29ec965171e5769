import { observer } from 'mobx-react-lite';
import { Path, Text } from 'react-native-svg';
import type { Size } from '../../hooks/useLayoutSize';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getTextStyle } from '../../theme/typography';
import { computeScaleBar } from './computeScaleBar';

const MAX_CELL_SIZE_PX = 80;
const MARGIN_PX = SPACING.md;
const { fontFamily, fontSize } = getTextStyle('label', 1);

/** Grid lines, a scale bar as long as one cell, and a north arrow. */
export const BreadcrumbGrid = observer(function BreadcrumbGrid({
  width,
  height,
  metresPerPixel,
}: Size & { metresPerPixel: number }) {
  const { colors } = useTheme();
  const { units } = useStores().preferences.formatter;
  const { label, lengthPx: cellSizePx } = computeScaleBar(
    units,
    metresPerPixel,
    MAX_CELL_SIZE_PX,
  );
  const scaleBarY = height - MARGIN_PX;
  const northArrowX = width - MARGIN_PX - 6;
  const textProps = { fontFamily, fontSize, fill: colors.textMuted };

  let gridPath = '';
  for (let x = MARGIN_PX; x < width; x += cellSizePx) {
    gridPath += `M${x.toFixed(1)} 0V${height}`;
  }
  for (let y = scaleBarY; y > 0; y -= cellSizePx) {
    gridPath += `M0 ${y.toFixed(1)}H${width}`;
  }

  return (
    <>
      <Path d={gridPath} stroke={colors.border} strokeOpacity={0.6} />
      <Path
        d={`M${MARGIN_PX} ${scaleBarY - 5}v5h${cellSizePx}v-5`}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
      />
      <Text x={MARGIN_PX + 3} y={scaleBarY - 8} {...textProps}>
        {label}
      </Text>
      <Path
        d={`M${northArrowX} ${MARGIN_PX}l6 15l-6 -4l-6 4Z`}
        fill={colors.textMuted}
      />
      <Text
        x={northArrowX}
        y={MARGIN_PX + 29}
        textAnchor="middle"
        {...textProps}
      >
        N
      </Text>
    </>
  );
});
