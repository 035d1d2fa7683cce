// Anyone reports an incident; managers review it and close it with a note.
import { isManager } from '../access';
import { earlierOf } from '../calendar';
import { conflict, forbidden, invalid } from '../refusal';
import {
  INCIDENT_STATUSES,
  incidentFields,
  incidentReviewFields,
  type Incident,
} from '../schemas/incidents';
import { differs, readFields, readPlacedFields, requireManager, type Rules } from './common';
import type { Ledger } from './ledger';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

const UNREVIEWED = { status: 'submitted', review_note: null } as const;

function notInFuture(ledger: Ledger, occurredAt: string): string {
  if (Date.parse(occurredAt) - Date.parse(ledger.now) > CLOCK_TOLERANCE_MS) {
    throw invalid('occurred_at', 'The time it happened can’t be in the future.');
  }
  return earlierOf(occurredAt, ledger.now);
}

function checkChange(ledger: Ledger, incident: Incident, existing: Incident): void {
  if (!differs(incident, existing)) return;
  if (existing.status === 'closed')
    throw conflict('This incident is closed, and can’t be changed.');
  if (existing.status !== 'submitted' && !isManager(ledger.actor)) {
    throw forbidden('This incident is under review. Ask a manager to change it.');
  }
  if (INCIDENT_STATUSES.indexOf(incident.status) < INCIDENT_STATUSES.indexOf(existing.status)) {
    throw conflict('This incident is already under review.');
  }
}

export const incidentRules: Rules<'incidents'> = {
  *upsert(ledger, existing) {
    const fields = yield* readPlacedFields(ledger, incidentFields, existing);
    const { status, review_note } = existing ?? UNREVIEWED;
    if ((ledger.write.payload.status ?? status) !== status) {
      requireManager(ledger, 'review an incident');
    }
    const review = readFields(ledger, incidentReviewFields, existing);
    if (review.review_note !== review_note) requireManager(ledger, 'review an incident');

    const incident: Incident = {
      ...(existing ?? { ...ledger.stamp(), reporter_id: ledger.actor.id, created_at: ledger.at }),
      ...fields,
      ...review,
      occurred_at: notInFuture(ledger, fields.occurred_at),
      closed_at: existing?.closed_at ?? (review.status === 'closed' ? ledger.at : null),
    };
    if (existing) checkChange(ledger, incident, existing);
    ledger.put('incidents', incident);
  },
};
