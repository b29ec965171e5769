import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { ExpandablePhoto } from '../../../components/identifier/ExpandablePhoto';
import { IdentificationDetails } from '../../../components/identifier/IdentificationDetails';
import { usePermissionNotice } from '../../../components/permissions/usePermissionNotice';
import { SectionLabel } from '../../../components/SectionLabel';
import { showToast } from '../../../components/ToastHost';
import type { Assessment } from '../../../domain/identifier/assessPredictions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { SUBJECT_DETAILS } from '../subjectDetails';
import { IdentifierFrame } from './IdentifierFrame';
import { MissingModelNotice } from './MissingModelNotice';
import { SubjectPicker } from './SubjectPicker';

interface ResultViewProps {
  sightingId: string;
  assessment: Assessment;
  isSaved: boolean;
}

export const ResultView = observer(function ResultView({
  sightingId,
  assessment,
  isSaved,
}: ResultViewProps) {
  const { identifier, sightings } = useStores();
  const navigation = useAppNavigation();
  const locationNotice = usePermissionNotice(
    'location',
    'A sighting can keep the spot where you found it.',
  );
  const { suggestedSubject } = assessment;

  async function handleSavePress(): Promise<void> {
    if (!(await identifier.saveSighting())) {
      showToast('Not saved yet. Free up some storage.', 'danger');
    } else if (sightings.repository.findById(sightingId)?.lat === null) {
      showToast('Saved without a location', 'warning');
    } else {
      showToast('Sighting saved');
    }
  }

  return (
    <IdentifierFrame
      actions={
        <Columns>
          <Button
            variant="secondary"
            label="New photo"
            onPress={() => identifier.discardPhoto()}
          />
          {isSaved ? (
            <Button
              label="View sighting"
              onPress={() =>
                navigation.navigate('SightingDetail', { sightingId })
              }
            />
          ) : (
            <Button label="Save sighting" onPress={handleSavePress} />
          )}
        </Columns>
      }
    >
      <ExpandablePhoto sightingId={sightingId} />
      <IdentificationDetails identification={assessment}>
        {suggestedSubject && !isSaved && (
          <Button
            variant="secondary"
            icon={SUBJECT_DETAILS[suggestedSubject].icon}
            label={`Check it as ${SUBJECT_DETAILS[suggestedSubject].noun}`}
            onPress={() => void identifier.chooseSubject(suggestedSubject)}
          />
        )}
      </IdentificationDetails>
      <MissingModelNotice />
      {!isSaved && (
        <>
          <SectionLabel>Check it as something else</SectionLabel>
          <SubjectPicker />
          {locationNotice && <Banner {...locationNotice} />}
        </>
      )}
    </IdentifierFrame>
  );
});
