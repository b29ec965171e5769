import { observer } from 'mobx-react-lite';
import { TaskProgress } from '../../../components/TaskProgress';
import { useStores } from '../../../hooks/useStores';

interface ImportProgressProps {
  title: string;
  fileName: string;
}

export const ImportProgress = observer(function ImportProgress({
  title,
  fileName,
}: ImportProgressProps) {
  const { progressPct } = useStores().gpxImport;
  return (
    <TaskProgress title={title} detail={fileName} progressPct={progressPct} />
  );
});
