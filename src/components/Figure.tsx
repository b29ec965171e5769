import { View } from 'react-native';
import { AppText } from './AppText';

interface FigureProps {
  label?: string;
  value: string;
  unit?: string;
  isLarge?: boolean;
  align?: 'center' | 'right';
}

/** A labelled value with its unit. A `Measurement` can be spread into it. */
export function Figure({ label, value, unit, isLarge, align }: FigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
    >
      {label ? (
        <AppText variant="label" color="textMuted" align={align}>
          {label}
        </AppText>
      ) : null}
      <AppText variant={isLarge ? 'display' : 'figure'} align={align}>
        {value}
        {unit ? (
          <AppText
            variant={isLarge ? 'button' : 'captionStrong'}
            color="textMuted"
          >{` ${unit}`}</AppText>
        ) : null}
      </AppText>
    </View>
  );
}
