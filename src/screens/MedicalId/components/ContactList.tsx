import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/ToastHost';
import type { EmergencyContact } from '../../../domain/medicalId/medicalId';
import { createDialUrl } from '../../../domain/medicalId/phoneNumber';
import { useStores } from '../../../hooks/useStores';

export function ContactList({
  contacts,
}: {
  contacts: readonly EmergencyContact[];
}) {
  const { links } = useStores().services;

  function dialNumber(phone: string): void {
    const url = createDialUrl(phone);
    if (url !== null) {
      links
        .openUrl(url)
        .catch(() =>
          showToast(`Could not start the call. Dial ${phone}.`, 'warning'),
        );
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
