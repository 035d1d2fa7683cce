// Managers keep the templates; one that is in use can only be archived.
import { templateFields } from '../schemas/templates';
import { readFields, refuseIfHeld, requireManager, type Rules } from './common';

export const templateRules: Rules<'templates'> = {
  *upsert(ledger, existing) {
    requireManager(ledger, 'change templates');
    const fields = readFields(ledger, templateFields, existing);
    ledger.put('templates', { ...(existing ?? ledger.stamp()), ...fields });
  },
  *beforeDelete(ledger) {
    requireManager(ledger, 'delete a template');
    yield* refuseIfHeld(ledger, 'template_id', ['tasks', 'inspections']);
  },
};
