import { observer } from 'mobx-react-lite';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SUBJECTS } from '../../../domain/identifier/Identification';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useStores } from '../../../hooks/useStores';
import { SUBJECT_DETAILS } from '../subjectDetails';

export const SubjectPicker = observer(function SubjectPicker() {
  const { identifier } = useStores();
  const isNarrowWindow = useIsNarrowWindow();
  const options = SUBJECTS.map((value) => {
    const { icon, label, shortLabel = label } = SUBJECT_DETAILS[value];
    return { value, icon, label: isNarrowWindow ? shortLabel : label };
  });
  return (
    <SegmentedControl
      label="What is it?"
      options={options}
      selectedValue={identifier.subject}
      onChange={(subject) => void identifier.chooseSubject(subject)}
    />
  );
});
