import { useState } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { LostAdvice } from './LostAdvice';
import { SignalOptions } from './SignalOptions';
import { UrgentGuides } from './UrgentGuides';

const SITUATIONS = [
  { value: 'injury', label: 'Hurt' },
  { value: 'lost', label: 'Lost' },
  { value: 'noSignal', label: 'No signal' },
] as const;

type Situation = (typeof SITUATIONS)[number]['value'];

/** Opens on first aid, where seconds matter most. */
export function SituationAdvice() {
  const [situation, setSituation] = useState<Situation>('injury');
  return (
    <>
      <SegmentedControl
        label="What is wrong"
        options={SITUATIONS}
        selectedValue={situation}
        onChange={setSituation}
      />
      {situation === 'injury' && <UrgentGuides />}
      {situation === 'lost' && <LostAdvice />}
      {situation === 'noSignal' && <SignalOptions />}
    </>
  );
}
