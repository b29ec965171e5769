import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import type { SpeciesModelName } from '../../../domain/identifier/ImageModel';
import { useStores } from '../../../hooks/useStores';

const NOTICES: Record<SpeciesModelName, { title: string; message: string }> = {
  plant: {
    title: 'This build cannot name plants',
    message: 'It still warns of snakes, spiders and fungi.',
  },
  bird: {
    title: 'This build names few birds',
    message: 'It knows only the most familiar kinds.',
  },
  insect: {
    title: 'This build names few insects',
    message: 'It cannot recognise wasps or hornets.',
  },
};

/** Reports the missing model of the chosen subject, or else a missing plant model. */
export const MissingModelNotice = observer(function MissingModelNotice() {
  const { missingModelNames, subject } = useStores().identifier;
  const modelName =
    missingModelNames.find((name) => name === subject) ??
    missingModelNames.find((name) => name === 'plant');
  return modelName ? (
    <Banner icon="information-outline" {...NOTICES[modelName]} />
  ) : null;
});
