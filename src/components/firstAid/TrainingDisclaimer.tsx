import { Hint } from '../Hint';

export function TrainingDisclaimer() {
  return (
    <Hint icon="school-outline">
      These guides do not replace first aid training. If you reach a dispatcher
      or a medic, do as they say.
    </Hint>
  );
}
