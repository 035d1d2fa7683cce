// One screen for an inspection's whole life, so that Back from a summary can't reopen its run.
import type { Inspection } from '@campus-safety/domain';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '@/hooks/useSession';
import { isDraftOf } from '@/lib/day-route';
import { InspectionRecord } from './InspectionRecord';
import { InspectionRun } from './InspectionRun';
import { RunSummary } from './RunSummary';

export function InspectionScreen({ run }: { run: Inspection }): ReactElement {
  const isOwnDraft = isDraftOf(useCurrentUser().id, run);
  const [openedAsRun] = useState(isOwnDraft);
  if (isOwnDraft) return <InspectionRun run={run} />;
  return openedAsRun ? <RunSummary run={run} /> : <InspectionRecord run={run} />;
}
