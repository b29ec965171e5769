import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useOpenUrl } from '../../../components/useOpenUrl';
import type { EmergencyContact } from '../../../domain/medicalId/medicalId';
import { createDialUrl } from '../../../domain/medicalId/phoneNumber';

export function ContactList({
  contacts,
}: {
  contacts: readonly EmergencyContact[];
}) {
  const openUrl = useOpenUrl();

  function dialNumber(phone: string): void {
    const url = createDialUrl(phone);
    if (url !== null) {
      openUrl(url, `Could not start the call. Dial ${phone}.`);
    }
  }

  return (
    <ListCard>
      {contacts.map(({ name, phone }, index) => (
        <ListRow
          key={index}
          title={`Call ${name}`}
          detail={phone}
          leading={<IconBadge icon="phone-outline" />}
          onPress={() => dialNumber(phone)}
        />
      ))}
    </ListCard>
  );
}
