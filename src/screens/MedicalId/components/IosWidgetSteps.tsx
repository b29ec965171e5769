import { AppText } from '../../../components/AppText';
import { Hint } from '../../../components/Hint';
import { SectionLabel } from '../../../components/SectionLabel';
import { TopicList, type Topic } from '../../../components/TopicList';

const STEPS: Topic[] = [
  {
    icon: 'gesture-tap-hold',
    title: '1. Hold the Lock Screen',
    text: 'Then tap Customize.',
  },
  {
    icon: 'widgets-outline',
    title: '2. Tap Add Widgets',
    text: 'Choose Backbearing from the list.',
  },
  {
    icon: 'card-account-details-outline',
    title: '3. Tap Medical ID',
    text: 'Then tap Done, and lock the phone to check it.',
  },
];

export function IosWidgetSteps() {
  return (
    <>
      <SectionLabel>Add the Lock Screen widget</SectionLabel>
      <AppText>
        An iPhone can hide or clear the notification, so a rescuer needs the
        widget.
      </AppText>
      <TopicList topics={STEPS} />
      <Hint icon="heart-outline">
        Fill in the Medical ID in the Health app too. Rescuers can open that one
        from the Emergency screen.
      </Hint>
    </>
  );
}
