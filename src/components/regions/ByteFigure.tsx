import { formatBytes } from '../../utils/numbers';
import { Figure } from '../Figure';
import { UNKNOWN_FIGURE } from '../trips/tripFormat';

interface ByteFigureProps {
  label: string;
  byteCount: number | null;
}

export function ByteFigure({ label, byteCount }: ByteFigureProps) {
  if (byteCount === null) {
    return <Figure label={label} {...UNKNOWN_FIGURE} />;
  }
  const [value = '', unit] = formatBytes(byteCount).split(' ');
  return <Figure label={label} value={value} unit={unit} />;
}
