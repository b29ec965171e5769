import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/LinkRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/sheets/Sheet';
import { DATA_CREDITS } from '../../data/licenses/credits';
import type { License } from '../../data/licenses/License';
import {
  ASSET_LICENSES,
  LIBRARY_LICENSES,
} from '../../data/licenses/licenses.generated';

interface LicenseListProps {
  licenses: readonly License[];
  onSelect(license: License): void;
}

function LicenseList({ licenses, onSelect }: LicenseListProps) {
  return (
    <ListCard>
      {licenses.map((license) => (
        <ListRow
          key={license.name}
          title={license.name}
          detail={license.summary}
          onPress={() => onSelect(license)}
        />
      ))}
    </ListCard>
  );
}

export function LicensesScreen() {
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
  const [areLibrariesVisible, setAreLibrariesVisible] = useState(false);

  return (
    <Screen title="Licences and credits">
      <SectionLabel>Maps and data</SectionLabel>
      <ListCard>
        {DATA_CREDITS.map((credit) => (
          <LinkRow key={credit.title} {...credit} />
        ))}
      </ListCard>
      <Hint icon="medical-bag">
        Each first aid guide lists its own sources.
      </Hint>
      <SectionLabel>Models, fonts and icons</SectionLabel>
      <LicenseList licenses={ASSET_LICENSES} onSelect={setSelectedLicense} />
      <SectionLabel>Open-source libraries</SectionLabel>
      {areLibrariesVisible ? (
        <LicenseList
          licenses={LIBRARY_LICENSES}
          onSelect={setSelectedLicense}
        />
      ) : (
        <Button
          label={`Show ${LIBRARY_LICENSES.length} libraries`}
          variant="secondary"
          onPress={() => setAreLibrariesVisible(true)}
        />
      )}
      <Sheet
        title={selectedLicense?.name ?? ''}
        isVisible={selectedLicense !== null}
        onClose={() => setSelectedLicense(null)}
      >
        {selectedLicense?.text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="caption">
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </Screen>
  );
}
