import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { useLocationNotice } from '../../../components/permissions/useLocationNotice';
import { CoordinateList } from '../../../components/position/CoordinateList';
import { FixChips } from '../../../components/position/FixChips';
import { SectionLabel } from '../../../components/SectionLabel';
import { getBackByMs, type CheckIn } from '../../../domain/checkIn/checkIn';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { AddTimeButton } from './AddTimeButton';
import { NoteSection } from './NoteSection';
import { OverdueHeadline } from './OverdueHeadline';

interface OverdueDetailsProps {
  record: CheckIn;
  /** The GPS runs continuously while this is true. */
  isVisible: boolean;
}

export const OverdueDetails = observer(function OverdueDetails({
  record,
  isVisible,
}: OverdueDetailsProps) {
  const { checkIn, location } = useStores();
  const navigation = useAppNavigation();
  const locationNotice = useLocationNotice(
    'Backbearing uses GPS to show a position that you can give to rescuers.',
  );
  const fix = checkIn.lastKnownFix;

  useEffect(
    () => (isVisible ? location.acquire('instrument') : undefined),
    [isVisible, location],
  );

  return (
    <>
      <OverdueHeadline backByMs={getBackByMs(record)} />
      <Columns>
        <Button
          label="Get help"
          icon="phone-outline"
          variant="secondary"
          onPress={() => navigation.navigate('GetHelp')}
        />
        <Button
          label="First Aid"
          icon="medical-bag"
          variant="secondary"
          onPress={() => navigation.navigate('FirstAid')}
        />
      </Columns>
      <SectionLabel>Last known position</SectionLabel>
      {fix && <FixChips fix={fix} />}
      {fix && <CoordinateList fix={fix} />}
      {locationNotice && <Banner {...locationNotice} />}
      {record.note !== '' && (
        <Card>
          <NoteSection note={record.note} />
        </Card>
      )}
      {fix && (
        <Button
          label="Read out over radio"
          icon="format-size"
          variant="secondary"
          onPress={() => navigation.navigate('RadioReadout', { fix })}
        />
      )}
      <AddTimeButton record={record} />
    </>
  );
});
