import { compareStructural } from 'mobx';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/ToastHost';
import {
  EMPTY_MEDICAL_DETAILS,
  type MedicalDetails,
} from '../../domain/medicalId/medicalId';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { logError } from '../../utils/logError';
import { BloodTypeField } from './components/BloodTypeField';
import { ContactFields } from './components/ContactFields';
import { DateOfBirthField } from './components/DateOfBirthField';
import {
  isFormBlank,
  removeBlankContacts,
  validateMedicalForm,
} from './validateMedicalForm';

const TEXT_FIELDS = [
  {
    key: 'allergies',
    label: 'Allergies',
    placeholder: 'Medicines, stings and foods, or "None"',
  },
  {
    key: 'conditions',
    label: 'Conditions',
    placeholder: 'Anything that would change your treatment',
  },
  {
    key: 'medications',
    label: 'Medications',
    placeholder: 'Name, dose and where you keep it',
  },
] as const;

export function MedicalIdFormScreen({
  navigation,
}: ScreenProps<'MedicalIdForm'>) {
  const { medicalId, services } = useStores();
  const [initialDetails] = useState<MedicalDetails>(
    medicalId.record ?? EMPTY_MEDICAL_DETAILS,
  );
  const [details, setDetails] = useState(initialDetails);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const errors = hasSubmitted
    ? validateMedicalForm(details, services.clock.getNowMs())
    : {};

  // `DiscardChangesSheet` must render with no changes before the screen can close.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function updateDetails(changes: Partial<MedicalDetails>): void {
    setDetails((current) => ({ ...current, ...changes }));
  }

  async function handleSave(): Promise<void> {
    const submitted = {
      ...details,
      contacts: removeBlankContacts(details.contacts),
    };
    setDetails(submitted);
    setHasSubmitted(true);
    const [errorMessage] = isFormBlank(submitted)
      ? ['Fill in at least one field.']
      : Object.values(
          validateMedicalForm(submitted, services.clock.getNowMs()),
        );
    if (errorMessage !== undefined) {
      showToast(`Not saved. ${errorMessage}`, 'warning');
      return;
    }
    try {
      await medicalId.saveDetails(submitted);
    } catch (error) {
      logError('Saving the Medical ID', error);
      showToast(
        'Could not save. Your text is still here, so try again.',
        'danger',
      );
      return;
    }
    if (medicalId.record?.showOnLock) {
      showToast('Medical ID saved');
    } else {
      showToast(
        'Saved. Turn on Lock screen so that a rescuer can read it.',
        'neutral',
      );
    }
    setIsSaved(true);
  }

  return (
    <Screen
      title={
        initialDetails === EMPTY_MEDICAL_DETAILS
          ? 'New Medical ID'
          : 'Edit Medical ID'
      }
      primaryAction={<Button label="Save" icon="check" onPress={handleSave} />}
    >
      <TextField
        label="Full name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        value={details.name}
        errorMessage={errors.name}
        onChangeText={(name) => updateDetails({ name })}
      />
      <DateOfBirthField
        dateOfBirth={details.dateOfBirth}
        errorMessage={errors.dateOfBirth}
        onChange={(dateOfBirth) => updateDetails({ dateOfBirth })}
      />
      {TEXT_FIELDS.map(({ key, label, placeholder }) => (
        <TextField
          key={key}
          label={label}
          placeholder={placeholder}
          multiline
          // Autocorrect replaces drug names with other words.
          autoCorrect={false}
          value={details[key]}
          errorMessage={errors[key]}
          onChangeText={(text) => updateDetails({ [key]: text })}
        />
      ))}
      <BloodTypeField
        bloodType={details.bloodType}
        onChange={(bloodType) => updateDetails({ bloodType })}
      />
      <ContactFields
        contacts={details.contacts}
        errors={errors}
        onChange={(contacts) => updateDetails({ contacts })}
      />
      <DiscardChangesSheet
        hasChanges={!isSaved && !compareStructural(details, initialDetails)}
        title="Discard your changes?"
        message="What you typed has not been saved."
      />
    </Screen>
  );
}
