// Says that old finished tasks aren't on the device, and loads one building's on demand.
import { plusDays, workingSetStart } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useSession';
import { formatDate } from '@/lib/format';
import { isOlderThanDevice } from '@/lib/schedule/entries';

const MESSAGES = {
  loading: 'Loading this building’s older tasks…',
  loaded: 'This building’s older tasks are loaded. Any that were due on these days are listed.',
  unavailable: 'This building’s older tasks will load when you are back online.',
};

interface Props {
  date: string;
  buildingId: string | null;
}

export function OlderTasksNotice({ date, buildingId }: Props): ReactElement | null {
  const today = useToday();
  const isOlder = isOlderThanDevice(date, today);
  const history = useHistory('tasks', 'building_id', isOlder ? buildingId : null);
  if (!isOlder) return null;
  if (buildingId) {
    return (
      <Notice tone={history === 'unavailable' ? 'amber' : 'blue'} message={MESSAGES[history]} />
    );
  }
  return (
    <Notice
      icon="time"
      title="Older tasks aren’t on this device"
      message={`To load what was finished before ${formatDate(plusDays(workingSetStart(today), 1))}, choose a building under Filters.`}
    />
  );
}
