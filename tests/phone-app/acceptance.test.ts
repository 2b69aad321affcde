// Acceptance checks 7 to 12, on a phone.
import { afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { showNumber } from '@/shared/phone';
import { threadPath } from '@/shared/push';
import { bothHear, eventually, labelled, launch, openPath, press, screen, sees, signIn, signOut, type } from './phone';
import { world } from './rig/remote';

let team: Awaited<ReturnType<typeof world.newTeam>>;

const saveCustomer = () => world.api('agent', 'post', '/contacts', { name: 'Customer A', phones: [team.customer] });
const calls = async () => (await world.api('agent', 'get', '/calls')).items;

beforeAll(launch);
beforeEach(async () => void (team = await world.newTeam()));
afterEach(signOut);

test('acceptance check 7: stars and a note given after a call show on the call and on the contact', async () => {
  const contact = await saveCustomer();
  await signIn(team.agent);
  await world.customerDials();
  await press('Accept');
  await bothHear();
  await press('Hang up');
  await press('4 stars', 'radio');
  await type('Note', 'Wants a quote');
  await press('Save');
  await eventually(async () => expect(await calls()).toMatchObject([{ rating: 4 }]));

  await openPath(`/app/contacts/${contact.id}`);
  await labelled('Delete contact');
  await sees('Wants a quote');
  await openPath(`/app/calls/${(await calls())[0].id}`);
  await sees('Call back');
  await eventually(() => screen.getByRole('img', { name: '4 stars' }));
});

test('acceptance check 8: 161 plain characters count as 2 segments, and the text is delivered', async () => {
  await signIn(team.agent);
  await openPath(threadPath(team.number.id, team.customer));
  await type('Message', 'a'.repeat(161));
  await sees(/2 segments/);
  await press('Send');
  await sees(/Delivered/);
});

test('acceptance check 9: a text written offline shows as queued, and is sent once the connection is back', async () => {
  await signIn(team.agent);
  await openPath(threadPath(team.number.id, team.customer));
  await sees('No texts yet');
  await world.setOnline(false);
  await sees(/offline/i);
  await type('Message', 'Written in a tunnel');
  await press('Send');
  await sees(/Queued/);
  await world.setOnline(true);
  await sees(/Delivered/);
});

test("acceptance check 10: a Manager's dashboard shows an agent on a call", async () => {
  await signIn(team.manager);
  await openPath('/app/dashboard');
  await sees('Agent A');
  expect(screen.queryAllByText(/^On (a )?call/)).toEqual([]);
  await world.customerDials();
  await world.otherDeviceAnswers();
  await sees(/^On (a )?call/);
});

test('acceptance check 11: an Agent has no Buy or Release action, where an Admin has both', async () => {
  for (const role of ['admin', 'agent'] as const) {
    const count = role === 'admin' ? 1 : 0;
    await signIn(team[role]);
    await openPath('/app/numbers');
    await eventually(() => screen.getByRole('heading', { name: 'Numbers' }));
    await sees(showNumber(team.number.e164));
    expect(screen.queryAllByText('Buy')).toHaveLength(count);
    await openPath(`/app/numbers/${team.number.id}`);
    await labelled('Copy number');
    expect(screen.queryAllByText('Release number')).toHaveLength(count);
    if (role === 'admin') await signOut();
  }
});

test('acceptance check 12: the calls of a deleted contact stay in the log under the raw number', async () => {
  const contact = await saveCustomer();
  await signIn(team.agent);
  await world.customerDials();
  await labelled('Accept');
  await world.customerHangsUp();
  await press('View');
  await openPath(`/app/contacts/${contact.id}`);
  await press('Delete contact');
  await press('Delete');
  await eventually(async () => expect(await calls()).toMatchObject([{ contactId: null }]));
  await openPath('/app/calls');
  await sees(showNumber(team.customer));
  await eventually(() => expect(screen.queryAllByText('Customer A')).toEqual([]));
});
