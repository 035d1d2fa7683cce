// Home: the day's route, its counts, and the way from one stop to the next.
import { startOfDay } from '@campus-safety/domain';
import { EYEWASH_ITEMS } from './support/campus';
import { expect, test } from './support/fixtures';
import { answer, doInspection, expectAnswer, expectRunIn, startNext } from './support/run';
import { button, card, shown } from './support/steps';

test('Home lists overdue, then today, by building, floor and room', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule({ room: '10', floor: '1' });
  await campus.schedule({ room: '1', floor: '2' });
  await campus.schedule({ room: '2', floor: '1' });
  await campus.schedule({ room: '7', building: 'Annex' });
  await campus.schedule({ room: '99', dueIn: -2 });
  await campus.schedule({ room: '300', dueIn: 1 });
  await campus.schedule({ room: '301', assignee_id: server.manager.user.id });
  const page = await deviceOf(server.technician);

  await expect(shown(page, '0 of 5 done')).toBeVisible();
  await expect(card(page, 'Room 99')).toBeInViewport({ ratio: 1 });
  const rows = page.getByText(/^(Overdue|Today|Annex|Science Hall|Room \d+)$/);
  const topToBottom = () =>
    rows.evaluateAll(elements =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(element => element.textContent)
        .join(', ')
    );
  await page.setViewportSize({ width: 390, height: 1400 });
  await expect
    .poll(topToBottom)
    .toBe(
      'Overdue, Science Hall, Room 99, Overdue, ' +
        'Today, Annex, Room 7, Science Hall, Room 2, Room 10, Room 1'
    );
});

test('Home shows the user’s open issues and counts expiring containers', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { room_id } = await campus.schedule();
  const { technician } = server;
  const issue = { severity: 'low', room_id };
  await campus.put('issues', { ...issue, title: 'Reported by me' }, technician);
  await campus.put('issues', { ...issue, title: 'Given to me', assignee_id: technician.user.id });
  await campus.put('issues', { ...issue, title: 'Put right', status: 'resolved' }, technician);
  await campus.put('issues', { ...issue, title: 'Not mine' });
  const container = { chemical_name: 'Ethanol', amount: 1, unit: 'L', room_id };
  for (const days of [-1, 0, 30, 31]) {
    const dates = { received_date: campus.date(-90), expiry_date: campus.date(days) };
    await campus.put('containers', { ...container, ...dates });
  }
  const page = await deviceOf(server.technician);

  await expect(button(page, 'Containers expiring within 30 days: 2')).toBeVisible();
  await expect(button(page, 'Containers expired: 1')).toBeVisible();
  await expect(page.getByRole('button', { name: /Reported by me|Given to me/ })).toHaveCount(2);
  await expect(page.getByText(/Put right|Not mine/)).toHaveCount(0);
  await expect(button(page, 'Overview')).toHaveCount(0);
});

test('a manager’s Home counts the team’s day, and a technician’s doesn’t', async ({
  deviceOf,
  server,
  campus,
}) => {
  const first = await campus.schedule({ room: '1' });
  await campus.schedule({ room: '2' });
  await campus.schedule({ room: '3', dueIn: -1 });
  await campus.schedule({ room: '4', dueIn: 1 });
  const manager = await deviceOf(server.manager);
  await expect(shown(manager, 'Team: 0 done · 2 due today · 1 overdue')).toBeVisible();
  await campus.inspect(first);
  await expect(shown(manager, 'Team: 1 done · 1 due today · 1 overdue')).toBeVisible();

  const technician = await deviceOf(server.technician);
  await expect(shown(technician, '1 of 3 done')).toBeVisible();
  await expect(shown(technician, 'Team:')).toHaveCount(0);
});

test('Home turns over by itself at the campus’s midnight', async ({ deviceOf, server, campus }) => {
  await campus.schedule({ room: '1' });
  await campus.schedule({ room: '2', dueIn: 1 });
  const page = await deviceOf(server.technician);
  const midnight = Date.parse(startOfDay(campus.date(1), server.institution.time_zone));
  await page.clock.install({ time: midnight - 10 * 60_000 });
  await page.reload();
  await expect(shown(page, '0 of 1 done')).toBeVisible();

  await page.clock.fastForward('05:00');
  await expect(card(page, 'Room 1')).not.toContainText('Overdue');
  await page.clock.fastForward('05:00');
  await expect(card(page, 'Room 1')).toContainText('Overdue');
  await expect(card(page, 'Room 2')).toBeVisible();
});

test('a second room on one template begins blank, and the first resumes', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule({ room: '204' });
  await campus.schedule({ room: '205' });
  const page = await deviceOf(server.technician);
  await startNext(page);
  await answer(page, EYEWASH_ITEMS[0], 'N/A');
  await button(page, 'Back').click();
  await expect(card(page, 'Room 204')).toContainText('1 of 3 answered');

  await startNext(page);
  await expectRunIn(page, '205');
  await expect(page.getByRole('button', { pressed: true })).toHaveCount(0);
  await doInspection(page);
  await button(page, 'Back').click();

  await button(page, 'Resume').click();
  await expectRunIn(page, '204');
  await expectAnswer(page, EYEWASH_ITEMS[0], 'N/A');
});

test('N passes take N+2 taps, from Home and from the last summary', async ({
  deviceOf,
  server,
  campus,
}) => {
  const items = Array.from({ length: 12 }, (_, n) => `Check ${n + 1}`);
  for (const room of ['1', '2']) await campus.schedule({ room, items });
  const page = await deviceOf(server.technician);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });

  for (const start of ['Start next', 'Next stop']) {
    await taps.evaluate(counter => (counter.count = 0));
    await button(page, start).click();
    for (const item of items) {
      // Playwright would scroll to the button by itself, which a thumb doesn't.
      const pass = button(page.getByRole('group', { name: item, exact: true }), 'Pass');
      await expect(pass).toBeInViewport({ ratio: 0.99 });
      await pass.click();
    }
    await button(page, 'Submit').click();
    await expect(shown(page, 'Inspection submitted')).toBeVisible();
    expect(await taps.evaluate(counter => counter.count)).toBe(items.length + 2);
  }
  await button(page, 'Go to Home').click();
  await expect(shown(page, '2 of 2 done')).toBeVisible();
});

test('Next stop never leads to a repeat, and Back never reopens a run', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule({ room: '1', dueIn: -23 });
  await campus.schedule({ room: '2', dueIn: -7 });
  const page = await deviceOf(server.technician);
  await startNext(page);
  await doInspection(page);
  await expect(shown(page, `Next due ${campus.words(-16)}`)).toContainText('behind');
  await button(page, 'Next stop').click();
  await expectRunIn(page, '2');
  await doInspection(page);
  await expect(shown(page, 'No more stops on your route today.')).toBeVisible();

  await page.goBack();
  await expect(shown(page, '2 of 2 done')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Just done, and due again' })).toBeVisible();
  await expect(card(page, 'Room 1')).toContainText('Overdue');
  await expect(button(page, 'Start next')).toHaveCount(0);
});
