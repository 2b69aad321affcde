// Calls on a phone: the app's own screens and the system's call screen, with a tone heard at each end.
import { afterEach, beforeAll, beforeEach, expect, test } from '@jest/globals';
import { Linking, Platform } from 'react-native';
import { callScreen } from './native/call-screen';
import { system } from './native/system';
import { microphone } from './native/webrtc';
import { bothHear, dial, eventually, labelled, launch, press, sees, signIn, signOut } from './phone';
import { world } from './rig/remote';

const ios = Platform.OS === 'ios';
let team: Awaited<ReturnType<typeof world.newTeam>>;

const screenIsClear = () => eventually(() => expect(callScreen.sessions).toEqual([]));
const liveCall = async () => (await world.api('agent', 'get', '/calls/live')).items[0];
const serverSays = (state: object) => eventually(async () => expect(await liveCall()).toMatchObject({ ...state }));

async function rings() {
  await world.customerDials();
  await eventually(() => expect(callScreen.call.status).toBe('ringing'));
}

async function talking() {
  await rings();
  await callScreen.answer();
  await bothHear();
}

beforeAll(launch);
beforeEach(async () => {
  team = await world.newTeam();
  await signIn(team.agent);
});
afterEach(async () => {
  await signOut();
  await screenIsClear();
  Object.assign(callScreen, { endings: [], muteChanges: 0 });
  Object.assign(system, { notifications: 'undetermined', allowsNotifications: true });
  microphone.allowed = true;
});

test('signing in registers for push, and a placed call shows on the system screen', async () => {
  const address = ios ? { voipToken: 'a1'.repeat(32), alertToken: 'b2'.repeat(32) } : { token: 'fcm-token' };
  await eventually(async () => expect(await world.pushAddress()).toMatchObject(address));
  expect(system.notifications).toBe('granted');

  await dial(team.customer);
  expect(await world.customerAnswers()).toBe(team.number.e164);
  await bothHear();
  await eventually(() => expect(callScreen.call).toMatchObject({ origin: 'outgoingApp', status: 'connected' }));
  expect(system.headlessTasks).toEqual(ios ? [] : ['call']);

  await press('Speaker');
  expect(callScreen.output).toBe('builtInSpeaker');
  callScreen.press('5');
  await world.customerReceives('5');

  await press('Hang up');
  await world.customerIsCutOff();
  await screenIsClear();
  expect(microphone.tracks.size).toBe(0);
});

test('a call accepted in the app is answered on the system screen, and mute and hang-up stay in step', async () => {
  await world.api('agent', 'post', '/contacts', { name: 'Customer A', phones: [team.customer] });
  await world.api('admin', 'patch', `/numbers/${team.number.id}`, { label: 'Sales' });
  await rings();
  expect(callScreen.call.remoteParticipants[0].displayName).toMatch(/Customer A.*Sales/);
  // The push for this ring comes second, and must not ring again.
  callScreen.push(await world.ringPush());
  await press('Accept');
  await bothHear();
  expect(callScreen.sessions).toMatchObject([{ origin: 'incoming', status: 'connected' }]);

  await press('Mute');
  await world.customerDoesNotHearAgent();
  await eventually(() => expect(callScreen.call.isMuted).toBe(true));
  await serverSays({ muted: true });
  await callScreen.mute(false);
  await world.customerHearsAgent();
  await labelled('Mute');
  expect(callScreen.muteChanges).toBe(2);

  callScreen.end();
  await world.customerIsCutOff();
});

test('a cellular call puts ours on hold until it ends, or until Resume is pressed', async () => {
  await talking();
  for (const resume of [() => callScreen.hold(false), () => press('Resume')]) {
    await callScreen.hold(true);
    await serverSays({ held: true });
    await world.customerDoesNotHearAgent();
    // Longer than the server waits before it takes a silent app for lost.
    await new Promise((resume) => setTimeout(resume, 1500));
    expect(await liveCall()).toMatchObject({ held: true, phase: 'talking' });
    await resume();
    await serverSays({ held: false });
    await bothHear();
  }
});

test('a decline on the system screen reaches the server', async () => {
  await rings();
  callScreen.end();
  await eventually(async () => expect(await liveCall()).toBeUndefined());
  const [{ id }] = (await world.api('agent', 'get', '/calls')).items;
  await eventually(async () =>
    expect(JSON.stringify(await world.api('agent', 'get', `/calls/${id}`))).toMatch(/declined/),
  );
});

test('a call answered elsewhere stops ringing, and so does a late push for it', async () => {
  await rings();
  const late = await world.ringPush();
  await world.otherDeviceAnswers();
  await eventually(() => expect(callScreen.endings).toEqual(['answeredElsewhere']));
  callScreen.push(late);
  await eventually(() => expect(callScreen.endings).toEqual(['answeredElsewhere', 'answeredElsewhere']));
  await world.customerHearsAgent();
});

test('a missed call is notified, and the notification opens it', async () => {
  await rings();
  const late = await world.ringPush();
  await world.customerHangsUp();
  await eventually(() => expect(system.posted.at(-1)).toMatchObject({ title: 'Missed call' }));
  await screenIsClear();
  callScreen.push(late);
  await screenIsClear();
  system.pressNotification(system.posted.at(-1).data);
  await sees('Call back');
});

test('with permissions denied, calling is blocked with a way to the settings, and a banner warns', async () => {
  await signOut();
  Object.assign(system, { notifications: 'undetermined', allowsNotifications: false });
  microphone.allowed = false;
  await signIn(team.manager);
  await world.api('admin', 'patch', `/numbers/${team.number.id}`, {
    assignees: [(await world.api('manager', 'get', '/me')).id],
  });
  await sees(/incoming calls may be missed/);

  await rings();
  await callScreen.answer();
  await sees('The microphone is blocked');
  await eventually(() => expect(callScreen.endings).toEqual(['failed']));
  await world.customerHangsUp();

  await dial(team.customer);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(callScreen.sessions).toEqual([]);
});

test("an emergency number goes to the phone's own dialler, also when offline", async () => {
  await world.setOnline(false);
  await dial('999');
  await eventually(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:999'));
});
