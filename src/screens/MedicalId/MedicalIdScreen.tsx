import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { HelpTopic } from '../../components/layout/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { LoadingState } from '../../components/LoadingState';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { ContactList } from './components/ContactList';
import { DeleteMedicalIdButton } from './components/DeleteMedicalIdButton';
import { LockScreenSection } from './components/LockScreenSection';
import { MedicalCard } from './components/MedicalCard';

const HELP_TOPICS: HelpTopic[] = [
  {
    icon: 'card-account-details-outline',
    title: 'What to write',
    text: 'Put the most serious thing first, and say where you keep an inhaler or adrenaline pen. The lock screen shows only the start of a long entry.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'Where it is kept',
    text: "It is encrypted in this phone's keychain, and does not move to a new phone by itself.",
  },
  {
    icon: 'cellphone-lock',
    title: 'Lock screen',
    text: 'When this is on, anyone holding your phone can read the summary in a notification and in the Medical ID widget. Turning it off removes both.',
  },
];

export const MedicalIdScreen = observer(function MedicalIdScreen({
  navigation,
}: ScreenProps<'MedicalId'>) {
  const { medicalId } = useStores();
  const { record, status } = medicalId;
  const openForm = () => navigation.navigate('MedicalIdForm');

  if (record === null) {
    return (
      <Screen title="Medical ID" helpTopics={HELP_TOPICS}>
        {status === 'loading' && (
          <LoadingState label="Opening your Medical ID" />
        )}
        {status === 'loaded' && (
          <EmptyState
            icon="card-account-details-outline"
            title="No Medical ID yet"
            message="If you cannot speak, it tells a rescuer your allergies, your medications and who to call."
            action={{
              label: 'Create Medical ID',
              icon: 'plus',
              onPress: openForm,
            }}
          />
        )}
        {status === 'failed' && (
          <>
            <EmptyState
              tone="danger"
              icon="lock-alert-outline"
              title="Could not open your Medical ID"
              message="This phone's keychain could not be read. Nothing was deleted."
              action={{
                label: 'Try again',
                onPress: () => medicalId.readRecord(),
              }}
            />
            <DeleteMedicalIdButton />
          </>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title="Medical ID"
      helpTopics={HELP_TOPICS}
      primaryAction={
        <Button label="Edit" icon="pencil-outline" onPress={openForm} />
      }
    >
      <MedicalCard details={record} />
      {record.contacts.length > 0 && <ContactList contacts={record.contacts} />}
      <LockScreenSection record={record} />
      <DeleteMedicalIdButton />
    </Screen>
  );
});
