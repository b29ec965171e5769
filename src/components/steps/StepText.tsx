import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

interface StepTextProps {
  stepIndex: number;
  stepCount: number;
  title: string;
  text: ReactNode;
}

export function StepText({ stepIndex, stepCount, title, text }: StepTextProps) {
  return (
    <View>
      <AppText
        variant="label"
        color="textMuted"
      >{`Step ${stepIndex + 1} of ${stepCount}`}</AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="step">{text}</AppText>
    </View>
  );
}
