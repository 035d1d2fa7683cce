// Anyone keeps the assets. The newest check, by the time it was made, sets an asset's state.
import { mayDeleteAsset } from '../access';
import { dateIn } from '../calendar';
import { forbidden, invalid } from '../refusal';
import { assetCheckFields, assetFields } from '../schemas/assets';
import { appendOnly, readPlacedFields, type Rules } from './common';

export const assetRules: Rules<'assets'> = {
  *upsert(ledger, existing) {
    const fields = yield* readPlacedFields(ledger, assetFields, existing);
    const { last_checked } = fields;
    const isNewDate = last_checked !== null && last_checked !== existing?.last_checked;
    if (isNewDate && last_checked > dateIn(ledger.now, ledger.timeZone)) {
      throw invalid('last_checked', 'The last check can’t be in the future.');
    }
    const origin = existing ?? {
      ...ledger.stamp(),
      created_by: ledger.actor.id,
      last_check_at: null,
    };
    ledger.put('assets', { ...origin, ...fields });
  },
  *beforeDelete(ledger, existing) {
    if (!mayDeleteAsset(ledger.actor, existing)) {
      throw forbidden('Only a manager or the person who added an asset can delete it.');
    }
  },
};

export const assetCheckRules = appendOnly(
  'asset_checks',
  assetCheckFields,
  function* (ledger, check) {
    const asset = yield* ledger.linked('assets', check.asset_id, 'asset_id');
    ledger.put('asset_checks', { ...ledger.stamp(), ...check });
    const last_checked = dateIn(check.at, ledger.timeZone);
    const isNewest =
      check.at >= (asset.last_check_at ?? '') && last_checked >= (asset.last_checked ?? '');
    const state = isNewest && { status: check.result, last_checked, last_check_at: check.at };
    ledger.put('assets', { ...asset, ...state });
  }
);
