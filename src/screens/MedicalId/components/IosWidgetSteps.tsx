import { Hint } from '../../../components/Hint';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';

export function IosWidgetSteps() {
  return (
    <>
      <ListCard>
        <ListRow
          title="Add the Lock Screen widget"
          detail="An iPhone can hide or clear the notification, so a rescuer needs the widget."
        />
        <ListRow
          leading={<IconBadge icon="gesture-tap-hold" />}
          title="1. Hold the Lock Screen"
          detail="Then tap Customize."
        />
        <ListRow
          leading={<IconBadge icon="widgets-outline" />}
          title="2. Tap Add Widgets"
          detail="Choose Backbearing from the list."
        />
        <ListRow
          leading={<IconBadge icon="card-account-details-outline" />}
          title="3. Tap Medical ID"
          detail="Then tap Done, and lock the phone to check it."
        />
      </ListCard>
      <Hint icon="heart-outline">
        Fill in the Medical ID in the Health app too. Rescuers can open that one
        from the Emergency screen.
      </Hint>
    </>
  );
}
