import { startMailServer } from '../../../../e2e/support/mail-server';
import { eventually, FIXED_USERS, item, newId, openCampus, tokenOf } from './support/campus';

let smtp;
let inbox;
afterEach(() => smtp.close());

async function openWithMail(refusals) {
  smtp = await startMailServer(refusals);
  inbox = smtp.inbox;
  return openCampus({ mail: smtp.settings, publicUrl: 'https://safety.sample.test' });
}

const invite = campus =>
  campus.ok(campus.admin, 'POST', '/users/invite', {
    email: 'new@sample.test',
    role: 'technician',
  });

test('an invite is mailed with its link', async () => {
  const { mailed, invite_url } = await invite(await openWithMail());
  expect(mailed).toBe(true);
  expect(inbox).toMatchObject([
    {
      to: 'new@sample.test',
      link: invite_url,
      message: expect.stringContaining('Sample University'),
    },
  ]);
});

test('when the mail server refuses, the invite stands and says that it was not mailed', async () => {
  expect(await invite(await openWithMail([550]))).toMatchObject({
    mailed: false,
    invite_url: expect.any(String),
  });
});

test('a reset link goes to the mailbox alone, and the answer hides who has an account', async () => {
  const campus = await openWithMail();
  const ask = email => campus.ok(null, 'POST', '/auth/request-reset', { email });
  expect([await ask('nobody@sample.test'), await ask(FIXED_USERS.manager.email)]).toEqual([
    { mail_enabled: true },
    { mail_enabled: true },
  ]);
  await eventually(() => expect(inbox).toMatchObject([{ to: FIXED_USERS.manager.email }]));
  await campus.ok(null, 'POST', '/auth/set-password', {
    token: tokenOf(inbox[0].link),
    password: 'a new password',
  });
});

test('a critical issue mails each manager once, through a repeat, an edit and a passing refusal', async () => {
  const campus = await openWithMail([451]);
  await campus.put(campus.technician, 'issues', campus.issue());
  const critical = item(
    'issues',
    newId(),
    campus.issue({ severity: 'critical', title: 'Gas\r\nBcc: other@sample.test' })
  );
  await campus.push(
    campus.technician,
    critical,
    critical,
    item('issues', critical.record_id, { description: 'Strong smell' })
  );
  await eventually(() => expect(inbox.length).toBeGreaterThan(1));
  await campus.app.close();
  expect(inbox.map(({ to }) => to).sort()).toEqual([
    FIXED_USERS.admin.email,
    FIXED_USERS.manager.email,
  ]);
  expect(inbox[0].link).toBe(`https://safety.sample.test/app/issues/${critical.record_id}`);
  expect(inbox[0].message).toContain('Science Hall, 204');
  expect(inbox[0].message.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
});
