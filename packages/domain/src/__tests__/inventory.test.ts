import { checkFlag, expiryFlagOn, nextCheckDue } from '..';
import { BOTH_ORDERS, Campus, refusalOf } from './campus';

let campus;
beforeEach(() => {
  campus = new Campus();
});

describe('a container', () => {
  test.each([
    ['0,5', 0.5],
    ['.5', 0.5],
    [' 2. ', 2],
    ['0,125', 0.125],
    ['1 000', 1000],
    ['1\u202f000,5', 1000.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1’000', 1000],
    ['1,000,000', 1e6],
  ])('reads the amount %j as %d', (amount, read) => {
    expect(campus.container({ amount }).amount).toBe(read);
  });

  test.each([0, -1, '0,0', '−2', '', '5 mL', '1,2,3', '0x10', 'Infinity', null])(
    'refuses the amount %j',
    amount => {
      expect(refusalOf(() => campus.container({ amount })).fields).toEqual({
        amount: 'Enter an amount greater than 0.',
      });
    }
  );

  test('asks what an amount with two readings means', () => {
    expect(refusalOf(() => campus.container({ amount: '1,500' })).message).toMatch('1500 or 1.500');
  });

  test.each([
    ' 64-17-5\n',
    '64–17–5',
    '64‑17‑5',
    '64 - 17 - 5',
    '64 17 5',
    '000064-17-5',
    '６４－１７－５',
    '\u200b64-17-5',
    'CAS 64-17-5',
    'cas# 64-17-5',
    'CAS Number: 64-17-5',
    'CAS-No. : 64-17-5',
    'CAS RN 64-17-5',
    '[64-17-5]',
  ])('reads the CAS number %j', cas => {
    expect(campus.container({ cas }).cas).toBe('64-17-5');
  });

  test.each([
    ['64-17-6', 'check digit'],
    ['7732-81-5', 'check digit'],
    ['64175', 'digits-digits-digit'],
    ['64-17-55', 'digits-digits-digit'],
    ['ethanol', 'digits-digits-digit'],
  ])('refuses the CAS number %j, naming the %s', (cas, cause) => {
    expect(refusalOf(() => campus.container({ cas })).fields.cas).toMatch(cause);
  });

  test('may have no CAS number', () => {
    expect(campus.container({ cas: ' ' }).cas).toBeNull();
  });

  test.each([
    ['2027-01-03', 'expired'],
    ['2027-01-04', 'near_expiry'],
    ['2027-02-03', 'near_expiry'],
    ['2027-02-04', null],
    [null, null],
  ])('that expires %s is flagged %s on 01-04, until it is disposed of', (expiry_date, flag) => {
    const container = campus.container({ expiry_date });
    expect(expiryFlagOn('2027-01-04')(container)).toBe(flag);
    expect(expiryFlagOn('2027-01-04')({ ...container, status: 'disposed' })).toBeNull();
  });

  test('keeps a history that only its own changes write, and its disposal is reasoned and final', () => {
    const container = campus.container();
    const change = fields => campus.put('containers', container, fields, campus.ben);
    const room = campus.add('rooms', { building_id: campus.building.id, name: '205' });
    change({ chemical_name: 'Ethyl alcohol' });
    change({ room_id: room.id, amount: 0.5 });
    expect(refusalOf(() => change({ status: 'disposed' })).fields).toHaveProperty(
      'disposal_reason'
    );
    change({ status: 'disposed', disposal_reason: 'Expired' });
    change({ status: 'disposed', disposal_reason: 'Expired' });
    expect(refusalOf(() => change({ status: 'active' })).status).toBe(409);
    expect(refusalOf(() => campus.add('container_events', {})).status).toBe(403);
    expect(campus.all('container_events').map(event => event.kind)).toEqual([
      'created',
      'moved',
      'amount_changed',
      'disposed',
    ]);
  });
});

describe('an asset', () => {
  test.each([0, 366, 1.5, '', 'weekly'])('refuses the interval %j', check_interval_days => {
    expect(refusalOf(() => campus.asset({ check_interval_days })).message).toMatch('from 1 to 365');
  });

  test.each([
    [1, '2027-01-02'],
    [' 30 ', '2027-01-31'],
    [365, '2028-01-01'],
  ])('checked on 01-01 with the interval %j is next due %s', (check_interval_days, due) => {
    expect(nextCheckDue(campus.asset({ check_interval_days, last_checked: '2027-01-01' }))).toBe(
      due
    );
  });

  test('is due on its date or if never checked, and overdue after it', () => {
    const asset = campus.asset({ last_checked: '2027-01-01' });
    expect(['2027-01-30', '2027-01-31', '2027-02-01'].map(day => checkFlag(asset, day))).toEqual([
      null,
      'due',
      'overdue',
    ]);
    expect(checkFlag(campus.asset(), '2027-01-04')).toBe('due');
  });

  test.each(BOTH_ORDERS)(
    'takes its state from the newer of two checks that arrive %s',
    (_, arrive) => {
      campus.timeZone = 'America/Los_Angeles';
      const asset = campus.asset();
      const check = (result, at) => () =>
        campus.add('asset_checks', { asset_id: asset.id, result, at }, campus.ben);
      arrive(check('ok', '2027-01-04T01:00:00Z'), check('needs_attention', '2027-01-04T02:00:00Z'));
      expect(campus.current('assets', asset)).toMatchObject({
        status: 'needs_attention',
        last_checked: '2027-01-03',
      });
      expect(campus.all('asset_checks')).toHaveLength(2);
    }
  );
});
