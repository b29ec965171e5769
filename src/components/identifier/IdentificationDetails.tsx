import type { ReactNode } from 'react';
import { findHazards } from '../../domain/identifier/findHazard';
import type { Identification } from '../../domain/identifier/Identification';
import { Banner } from '../Banner';
import { Hint } from '../Hint';
import { ListCard } from '../ListCard';
import { SectionLabel } from '../SectionLabel';
import { CandidateRow } from './CandidateRow';
import { HazardCard } from './HazardCard';
import { HazardRow } from './HazardRow';

interface IdentificationDetailsProps {
  identification: Identification;
  /** Shown between the warnings and the names. */
  children?: ReactNode;
}

/** The warnings of a result, then its names. */
export function IdentificationDetails({
  identification,
  children,
}: IdentificationDetailsProps) {
  const { candidates, hazardTaxa, isUncertain } = identification;
  const [mainHazard, ...otherHazards] = findHazards(hazardTaxa);

  return (
    <>
      {isUncertain && (
        <Banner
          icon="alert-outline"
          title="Uncertain — do not eat or touch"
          message="The names below are only guesses."
        />
      )}
      {mainHazard ? (
        <HazardCard hazard={mainHazard} />
      ) : (
        <Banner
          icon="help-rhombus-outline"
          title="Toxicity unknown"
          message="A photo cannot rule out poison or venom. Leave it where it is."
        />
      )}
      {otherHazards.length > 0 && (
        <ListCard>
          {otherHazards.map((hazard) => (
            <HazardRow key={hazard.name} hazard={hazard} />
          ))}
        </ListCard>
      )}
      {children}
      <SectionLabel>Closest matches</SectionLabel>
      <ListCard>
        {candidates.map((candidate, index) => (
          <CandidateRow
            key={index}
            candidate={candidate}
            isEmphasized={index === 0 && !isUncertain}
          />
        ))}
      </ListCard>
      <Hint icon="food-off-outline">
        Even a confident match can be wrong. Never eat or handle anything
        because of this result.
      </Hint>
    </>
  );
}
