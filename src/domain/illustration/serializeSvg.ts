import type { IllustrationColors } from '../../theme/firstAidColors';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  type Drawing,
  type Shape,
  type Text,
} from './drawing';
import { getScaleFactors } from './geometry';
import { formatPoint } from './paths';

const OUTLINE_WIDTH = 1.1;
const THUMBNAIL_OUTLINE_WIDTH = 2.2;

export interface SvgOptions {
  colors: IllustrationColors;
  fonts: Record<Text['variant'], { fontFamily: string; fontSize: number }>;
  /** Omits the annotations and widens the outlines. */
  isThumbnail?: boolean;
}

function serializeStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width.toFixed(2)}"/>`;
}

function serializeShape(
  { path, color, strokeWidth, opacity = 1 }: Shape,
  { colors }: SvgOptions,
): string {
  return strokeWidth === undefined
    ? `<path d="${path}" fill="${colors[color]}" fill-opacity="${opacity}"/>`
    : serializeStroke(path, colors[color], strokeWidth);
}

function serializeText(
  { text, at: [x, y], variant, anchor }: Text,
  { colors, fonts }: SvgOptions,
): string {
  const { fontFamily, fontSize } = fonts[variant];
  const color = variant === 'heading' ? colors.text : colors.textMuted;
  return `<text x="${x}" y="${y}" font-family="${fontFamily}" font-size="${fontSize}" text-anchor="${anchor}" fill="${color}">${text}</text>`;
}

/** `scale` is the product of the enclosing groups' scales. */
function serializeNode(
  node: Drawing,
  scale: number,
  options: SvgOptions,
): string {
  if (Array.isArray(node)) {
    return node.map((child) => serializeNode(child, scale, options)).join('');
  }
  const lineWidth =
    (options.isThumbnail ? THUMBNAIL_OUTLINE_WIDTH : OUTLINE_WIDTH) / scale;
  switch (node.type) {
    case 'shape':
      return serializeShape(node, options);
    case 'text':
      return serializeText(node, options);
    case 'hairline':
      return serializeStroke(node.path, options.colors.outline, lineWidth);
    case 'outline':
      return node.shapes
        .map(({ path, strokeWidth = 0 }) =>
          serializeStroke(
            path,
            options.colors.outline,
            strokeWidth + 2 * lineWidth,
          ),
        )
        .join('');
    case 'annotation':
      return options.isThumbnail
        ? ''
        : serializeNode(node.content, scale, options);
    case 'group': {
      const { at, angleDeg = 0 } = node.transform;
      const factors = getScaleFactors(node.transform);
      const content = serializeNode(
        node.content,
        scale * Math.abs(factors[0]),
        options,
      );
      return `<g transform="translate(${formatPoint(at)}) rotate(${angleDeg.toFixed(1)}) scale(${formatPoint(factors)})">${content}</g>`;
    }
  }
}

/** Text is inserted as it is, so it must not contain `<` or `&`. */
export function serializeSvg(drawing: Drawing, options: SvgOptions): string {
  const content = serializeNode(drawing, 1, options);
  return `<svg viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}"><g stroke-linecap="round" stroke-linejoin="round">${content}</g></svg>`;
}
