// The record lists render and respond on a phone.
import { RecordSet, type Change, type Session } from '@campus-safety/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import type { ReactElement } from 'react';
import { AssetList } from '@/components/assets/AssetList';
import { Inventory } from '@/components/inventory/Inventory';
import { IssueList } from '@/components/issues/IssueList';
import { SessionContext } from '@/hooks/useSession';
import { tablesOver } from '@/services/sync/table';
import { useRecordsStore } from '@/store/records.store';
import { useTodayStore } from '@/store/today.store';

jest.mock('expo-router', () => ({ useIsFocused: () => true, useLocalSearchParams: () => ({}) }));
jest.mock('@/services/workspace.service', () => ({}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { DENIED: 'denied' },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: jest.fn(),
}));

const stock = { status: 'active', amount: 1, unit: 'L', cas: null, hazard_classes: [] };
const CAMPUS = {
  containers: [
    { ...stock, id: 'a', chemical_name: 'Acetone', expiry_date: '2030-01-11' },
    { ...stock, id: 'b', chemical_name: 'Ethanol', expiry_date: null },
  ],
  issues: [{ id: 'c', title: 'Blocked exit', severity: 'high', status: 'open' }],
};

function show(list: ReactElement) {
  const records = new RecordSet();
  for (const [resource, rows] of Object.entries(CAMPUS)) {
    for (const record of rows) records.put({ resource, record } as unknown as Change);
  }
  useRecordsStore.setState({ tables: tablesOver(records), isLoading: false });
  useTodayStore.setState({ today: '2030-01-01' });
  render(
    <SessionContext value={{ user: { role: 'technician' } } as Session}>{list}</SessionContext>
  );
}

test('the inventory filters by expiry', async () => {
  show(<Inventory />);
  expect(await screen.findByText('Ethanol')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Near expiry' }));
  expect(await screen.findByText('Acetone')).toBeTruthy();
  expect(screen.queryByText('Ethanol')).toBeNull();
});

test('the issues filter by status', async () => {
  show(<IssueList />);
  expect(await screen.findByText('Blocked exit')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Resolved' }));
  expect(await screen.findByText('Nothing matches')).toBeTruthy();
});

test('Nearest stays when no position is found, and goes when permission is refused', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('No fix'));
  show(<AssetList />);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Nearest' }));
  expect(await screen.findByText(/couldn’t be found/)).toBeTruthy();

  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ status: 'denied' } as never);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Nearest' }));
  expect(await screen.findByText(/allow location/)).toBeTruthy();
  expect(screen.queryByRole('checkbox', { name: 'Nearest' })).toBeNull();
});
