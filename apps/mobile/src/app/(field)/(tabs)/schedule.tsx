// The Schedule. `date` opens it on that day, and a new `saved` opens it afresh.
import { field } from '@campus-safety/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';

const linkedDate = field.date('Link to a date as YYYY-MM-DD.');

export default function Schedule(): ReactElement {
  const { date, saved } = useLocalSearchParams<{ date?: string; saved?: string }>();
  return <ScheduleScreen key={`${date}/${saved}`} firstDate={linkedDate.safeParse(date).data} />;
}
