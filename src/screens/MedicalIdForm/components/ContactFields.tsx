import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import {
  MAX_CONTACT_COUNT,
  type EmergencyContact,
} from '../../../domain/medicalId/medicalId';
import { SPACING } from '../../../theme/metrics';
import type { FieldErrors } from '../validateMedicalForm';

interface ContactFieldsProps {
  contacts: EmergencyContact[];
  errors: FieldErrors;
  onChange(contacts: EmergencyContact[]): void;
}

export function ContactFields({
  contacts,
  errors,
  onChange,
}: ContactFieldsProps) {
  return (
    <>
      {contacts.map((contact, index) => (
        <Card key={index}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              Emergency contact {index + 1}
            </AppText>
            <IconButton
              icon="trash-can-outline"
              label={`Remove contact ${index + 1}`}
              color="textMuted"
              onPress={() => onChange(contacts.toSpliced(index, 1))}
            />
          </View>
          <TextField
            label="Name"
            aria-label={`Name of contact ${index + 1}`}
            autoCapitalize="words"
            autoCorrect={false}
            value={contact.name}
            errorMessage={errors[`contacts.${index}.name`]}
            onChangeText={(name) =>
              onChange(contacts.toSpliced(index, 1, { ...contact, name }))
            }
          />
          <TextField
            label="Phone number"
            aria-label={`Phone number of contact ${index + 1}`}
            hint="Start with + and the country code if you travel."
            inputMode="tel"
            value={contact.phone}
            errorMessage={errors[`contacts.${index}.phone`]}
            onChangeText={(phone) =>
              onChange(contacts.toSpliced(index, 1, { ...contact, phone }))
            }
          />
        </Card>
      ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button
          label="Add emergency contact"
          icon="account-plus-outline"
          variant="secondary"
          onPress={() => onChange([...contacts, { name: '', phone: '' }])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  title: { flex: 1 },
});
