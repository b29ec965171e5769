import type { IconName } from '../../components/Icon';
import type { Subject } from '../../domain/identifier/Identification';

interface SubjectDetails {
  label: string;
  /** Replaces `label` in a narrow window. */
  shortLabel?: string;
  /** With its article, for use in a sentence. */
  noun: string;
  icon: IconName;
  /** Shown in the viewfinder. */
  tip: string;
}

export const SUBJECT_DETAILS: Record<Subject, SubjectDetails> = {
  plant: {
    label: 'Plant',
    noun: 'a plant',
    icon: 'leaf',
    tip: 'Frame leaves and flowers. Do not touch.',
  },
  fungus: {
    label: 'Fungus',
    noun: 'a fungus',
    icon: 'mushroom-outline',
    tip: 'Fungi get a warning, never a name.',
  },
  bird: {
    label: 'Bird',
    noun: 'a bird',
    icon: 'bird',
    tip: 'Keep the bird in the middle.',
  },
  insect: {
    label: 'Insect',
    noun: 'an insect',
    icon: 'butterfly-outline',
    tip: 'Fill the frame. Stay clear of nests.',
  },
  animal: {
    label: 'Other animal',
    shortLabel: 'Animal',
    noun: 'an animal',
    icon: 'paw-outline',
    tip: 'Never move closer for a photo.',
  },
};
