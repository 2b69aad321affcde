// A push reaches a phone whose app is not running.
import { expect, test } from '@jest/globals';
import { callScreen } from './native/call-screen';
import { system } from './native/system';
import { bothHear, eventually, labelled, launch } from './phone';
import { world } from './rig/remote';

test('a call answered on the lock screen before the app has started is heard at each end', async () => {
  const { agent } = await world.newTeam();
  system.keychain.set('token', agent.token);
  // Loading the screens takes this runner longer than a call rings.
  await import('@/app/root');
  await world.customerDials();
  callScreen.push(await world.ringPush());
  await callScreen.answer();

  await launch();
  await bothHear();
  await labelled('Hang up');
  expect(callScreen.sessions).toMatchObject([{ origin: 'incoming', status: 'connected' }]);

  await world.customerHangsUp();
  await eventually(() => expect(callScreen.endings).toEqual(['remoteEnded']));
});
