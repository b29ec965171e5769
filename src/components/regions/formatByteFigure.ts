import { formatBytes } from '../../utils/numbers';

export function formatByteFigure(byteCount: number): {
  value: string;
  unit: string;
} {
  const [value = '', unit = ''] = formatBytes(byteCount).split(' ');
  return { value, unit };
}
