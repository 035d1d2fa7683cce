// A technician's day as a phone draws it, from Home to a finished task.
import { screen } from 'expo-router/testing-library';
import InspectionRoute from '@/app/(field)/inspections/[id]';
import TaskRoute from '@/app/(field)/tasks/[id]';
import { HomeScreen } from '@/components/home/HomeScreen';
import { newCampus, press, renderApp, TODAY } from '../../../../test/render-app';

const ROUTES = { index: HomeScreen, 'tasks/[id]': TaskRoute, 'inspections/[id]': InspectionRoute };

function openHome(type) {
  const campus = newCampus();
  const items = ['Path is clear', 'Water flows'].map(text => ({ id: text, text }));
  campus.task(TODAY, {
    type,
    template_id: campus.add('templates', { name: 'Eyewash', items }).id,
    building_id: campus.add('buildings', { name: 'Science Hall', code: 'SCI' }).id,
  });
  renderApp(ROUTES, campus, campus.ana);
}

test('an inspection goes from Home through its run to a summary', async () => {
  openHome('inspection');
  await press('button', 'Start next');
  await press('button', 'Pass');
  expect(screen.getAllByRole('button', { name: 'Pass', selected: true })).toHaveLength(1);
  await press('button', 'Submit');
  expect(screen.getByText('Answer this item before you submit.')).toBeOnTheScreen();

  await press('button', 'Fail', 1);
  expect(screen.getByRole('button', { name: 'Raise issue' })).toBeOnTheScreen();
  await press('button', 'Submit');
  await press('button', 'Submit anyway');
  expect(screen.getByText('Next due Wed, Jan 13.')).toBeOnTheScreen();
});

test('a task stays due after an attempt, and names its next date when done', async () => {
  openHome('other');
  await press('button', 'Start next');
  await press('button', 'Couldn’t do it');
  await press('button', 'Locked');
  expect(screen.getByText(/The task is still due/)).toBeOnTheScreen();
  await press('button', 'Mark done');
  expect(screen.getByText('Next due Wed, Jan 13.')).toBeOnTheScreen();
});
