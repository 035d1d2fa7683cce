// The record lists render and respond on a phone.
import { fireEvent, screen } from 'expo-router/testing-library';
import * as Location from 'expo-location';
import { AssetList } from '@/components/assets/AssetList';
import { Inventory } from '@/components/inventory/Inventory';
import { IssueList } from '@/components/issues/IssueList';
import { newCampus, renderApp, TODAY } from '../../../../test/render-app';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { DENIED: 'denied' },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: jest.fn(),
}));

function show(list) {
  const campus = newCampus();
  const building_id = campus.add('buildings', { name: 'Science Hall', code: 'SCI' }).id;
  const room_id = campus.add('rooms', { building_id, name: '204' }).id;
  const stock = { amount: 1, unit: 'L', room_id, received_date: TODAY };
  campus.add('containers', { ...stock, chemical_name: 'Acetone', expiry_date: '2027-01-16' });
  campus.add('containers', { ...stock, chemical_name: 'Ethanol' });
  campus.add('issues', { title: 'Blocked exit', severity: 'high', building_id });
  renderApp({ index: list }, campus, campus.ana);
}

test('the inventory filters by expiry', async () => {
  show(Inventory);
  expect(await screen.findByText('Ethanol')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Near expiry' }));
  expect(await screen.findByText('Acetone')).toBeTruthy();
  expect(screen.queryByText('Ethanol')).toBeNull();
});

test('the issues filter by status', async () => {
  show(IssueList);
  expect(await screen.findByText('Blocked exit')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Resolved' }));
  expect(await screen.findByText('Nothing matches')).toBeTruthy();
});

test('Nearest stays when no position is found, and goes when permission is refused', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('No fix'));
  show(AssetList);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Nearest' }));
  expect(await screen.findByText(/couldn’t be found/)).toBeTruthy();

  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ status: 'denied' } as never);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Nearest' }));
  expect(await screen.findByText(/allow location/)).toBeTruthy();
  expect(screen.queryByRole('checkbox', { name: 'Nearest' })).toBeNull();
});
