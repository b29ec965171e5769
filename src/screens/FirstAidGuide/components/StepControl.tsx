import { Button } from '../../../components/Button';
import { TreatmentTimeList } from '../../../components/firstAid/TreatmentTimeList';
import { MetronomeControl } from '../../../components/metronome/MetronomeControl';
import type { GuideStep } from '../../../data/firstAid/FirstAidGuide';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

export function StepControl({ control }: Required<Pick<GuideStep, 'control'>>) {
  const navigation = useAppNavigation();
  const { treatmentTimes } = useStores();
  switch (control) {
    case 'metronome':
      return <MetronomeControl />;
    case 'getHelp':
      return (
        <Button
          label="Call for help"
          icon="phone-outline"
          variant="danger"
          onPress={() => navigation.navigate('GetHelp')}
        />
      );
    case 'radioReadout':
      return (
        <Button
          label="Read out my position"
          icon="radio-handheld"
          variant="success"
          onPress={() => navigation.navigate('RadioReadout')}
        />
      );
    case 'tourniquet':
    case 'adrenaline':
      return (
        <>
          <Button
            label={`Record ${control} time`}
            icon="clock-plus-outline"
            variant="success"
            onPress={() => treatmentTimes.recordTreatment(control)}
          />
          <TreatmentTimeList />
        </>
      );
  }
}
