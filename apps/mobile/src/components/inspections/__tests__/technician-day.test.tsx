import { decideNow, RecordSet } from '@campus-safety/domain';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import InspectionRoute from '@/app/(field)/inspections/[id]';
import TaskRoute from '@/app/(field)/tasks/[id]';
import { HomeScreen } from '@/components/home/HomeScreen';
import { AppProviders } from '@/components/shell/AppProviders';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SessionContext } from '@/hooks/useSession';
import { tablesOver } from '@/services/sync/table';
import { workspace } from '@/services/workspace.service';
import { useRecordsStore } from '@/store/records.store';
import { useTodayStore } from '@/store/today.store';

jest.mock('@/services/workspace.service', () => ({ workspace: jest.fn() }));

const institution = { id: randomUUID(), name: 'Sample University', time_zone: 'UTC' };
const user = {
  id: randomUUID(),
  institution_id: institution.id,
  name: 'Tess Sample',
  role: 'technician',
  active: true,
};

/** Opens Home over records that are written by the domain's rules, with no disk or server. */
function openHome(type) {
  const records = new RecordSet();
  records.put({ resource: 'users', record: user });
  function write(actor, { resource, id = randomUUID(), fields }) {
    const item = { id: randomUUID(), entity: resource, op: 'upsert', record_id: id };
    const context = { actor, now: new Date().toISOString(), timeZone: 'UTC' };
    const { changes } = decideNow({ ...item, payload: fields }, context, records.answer);
    changes.forEach(change => records.put(change));
    useRecordsStore.setState({ tables: tablesOver(records), isLoading: false });
    return id;
  }
  const add = (resource, fields) => write({ ...user, role: 'manager' }, { resource, fields });
  const items = ['Path is clear', 'Water flows'].map(text => ({ id: text, text }));
  add('tasks', {
    title: 'Eyewash check',
    type,
    template_id: add('templates', { name: 'Eyewash', items }),
    building_id: add('buildings', { name: 'Science Hall', code: 'SCI' }),
    assignee_id: user.id,
    due_date: '2027-01-06',
    repeat: 'weekly',
  });
  useTodayStore.setState({ today: '2027-01-06' });
  workspace.mockReturnValue({ engine: { save: async ([edit]) => write(user, edit) } });
  renderRouter({
    _layout: () => (
      <AppProviders>
        <SessionContext value={{ user, institution }}>
          <ScreenStack />
        </SessionContext>
      </AppProviders>
    ),
    index: HomeScreen,
    'tasks/[id]': TaskRoute,
    'inspections/[id]': InspectionRoute,
  });
}

async function press(name, index = 0) {
  await act(async () => jest.advanceTimersByTime(500));
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[index]));
}

test('an inspection goes from Home through its run to a summary', async () => {
  openHome('inspection');
  await press('Start next');
  await press('Pass');
  expect(screen.getAllByRole('button', { name: 'Pass', selected: true })).toHaveLength(1);
  await press('Submit');
  expect(screen.getByText('Answer this item before you submit.')).toBeOnTheScreen();

  await press('Fail', 1);
  expect(screen.getByRole('button', { name: 'Raise issue' })).toBeOnTheScreen();
  await press('Submit');
  await press('Submit anyway');
  expect(screen.getByText('Next due Wed, Jan 13.')).toBeOnTheScreen();
});

test('a task stays due after an attempt, and names its next date when done', async () => {
  openHome('other');
  await press('Start next');
  await press('Couldn’t do it');
  await press('Locked');
  expect(screen.getByText(/The task is still due/)).toBeOnTheScreen();
  await press('Mark done');
  expect(screen.getByText('Next due Wed, Jan 13.')).toBeOnTheScreen();
});
