// Calls from a scripted carrier.
import { describe, expect, test } from 'vitest';
import { BUSINESS, OUTSIDE } from './rig';
import { ACCOUNT, scene, scriptedPeer, sdp } from './scripted-peer';

async function ringing(fields = {}, offer = sdp(), options = {}) {
  const all = await scene(options);
  const talk = all.peer.conversation();
  const invite = talk.request('INVITE', fields, offer);
  return { ...all, ...(await all.incoming()), talk, invite };
}

describe('answering', () => {
  test('a repeated INVITE is one call, and a twin by another path is refused', async () => {
    const { peer, call, invite, arrived } = await ringing();
    call.ring();
    peer.send(invite.text);
    peer.send(invite.text.replace('z9hG4bK', 'z9hG4bKtwin'));
    expect(await peer.rest()).toEqual(['100 INVITE', '180 INVITE', '180 INVITE', '482 INVITE']);
    expect(arrived).toEqual([]);
  });

  test('early media and the answer carry the same SDP and the route set', async () => {
    const routes = ['<sip:a.example.com;lr;x="1,2">', '<sip:b.example.com;lr>'];
    const { peer, call, talk, story } = await ringing({ 'Record-Route': routes });
    call.playEarly(20_000);
    call.answer(20_000);
    expect(story()).toEqual([]);
    const [early, ok] = [await peer.take('183 INVITE'), await peer.take('200 INVITE')];
    expect([ok.body, ok.get('To'), ok.all('Record-Route')]).toEqual([early.body, early.get('To'), routes]);
    talk.ack(ok);
    call.end();
    expect((await peer.take('BYE')).all('Route')).toEqual(routes);
  });

  test('the 200 is repeated until its ACK, and a BYE waits for that', async () => {
    const { peer, call, talk, pass } = await ringing();
    call.answer(20_000);
    const ok = await peer.take('200 INVITE');
    call.end();
    expect(await pass(1600)).toEqual(['200 INVITE', '200 INVITE']);
    talk.ack(ok);
    peer.reply(await peer.take('BYE'), 200);
    expect(await pass(10_000)).toEqual([]);
  });

  test('a 200 that is never acknowledged ends the call', async () => {
    const { call, pass, of, expectNothingLeft } = await ringing();
    call.answer(20_000);
    expect((await pass(32_000)).at(-1)).toBe('BYE');
    expect(of('ended')).toMatchObject([{ how: 'carrier_failure' }]);
    await expectNothingLeft();
  });

  test('a refusal is repeated until its ACK', async () => {
    const { peer, call, talk, pass, expectNothingLeft } = await ringing();
    call.refuse(404);
    const refusal = await peer.take('404 INVITE');
    expect(await pass(600)).toEqual(['404 INVITE']);
    talk.ack(refusal);
    expect(await pass(10_000)).toEqual([]);
    await expectNothingLeft();
  });

  test('with no offer in the INVITE, ours goes in the 200 and the answer comes in the ACK', async () => {
    const { peer, call, talk, until, story } = await ringing({}, '');
    call.playEarly(20_000);
    expect((await peer.take('180 INVITE')).body).toBe('');
    call.answer(20_000);
    const ok = await peer.take('200 INVITE');
    expect(ok.body).toContain('m=audio 20000 RTP/AVP 0 8 101');
    expect(story()).toEqual([]);
    talk.ack(ok, sdp({ media: 'RTP/AVP 8 101' }));
    expect((await until('peer')).peer).toMatchObject({ codec: 'PCMA', port: 30_000 });
  });

  test('an ACK without the answer that it owes ends the call', async () => {
    const { peer, call, talk, of } = await ringing({}, '');
    call.answer(20_000);
    talk.ack(await peer.take('200 INVITE'));
    await peer.take('BYE');
    expect(of('ended')).toMatchObject([{ how: 'carrier_failure' }]);
  });
});

describe('the caller gives up', () => {
  test.each(['CANCEL', 'BYE'])('by %s while it rings', async (method) => {
    const { peer, call, talk, invite, of, expectNothingLeft } = await ringing();
    call.ring();
    const early = await peer.take('180 INVITE');
    if (method === 'CANCEL') talk.cancel(invite);
    else talk.request('BYE', { To: early.get('To') });
    expect((await peer.take(`200 ${method}`)).get('To')).toBe(early.get('To'));
    talk.ack(await peer.take('487 INVITE'));
    call.answer(20_000);
    expect(await peer.rest()).toEqual(['100 INVITE']);
    expect(of('ended')).toMatchObject([{ how: 'cancelled' }]);
    await expectNothingLeft();
  });

  test('by a CANCEL that crosses our 200, and then a BYE that overtakes the ACK', async () => {
    const { peer, call, talk, invite, of, pass, expectNothingLeft } = await ringing();
    call.answer(20_000);
    talk.cancel(invite);
    await peer.take('200 CANCEL');
    expect(of('ended')).toEqual([]);
    talk.join(await peer.take('200 INVITE'));
    peer.send(talk.request('BYE').text);
    expect(await peer.rest()).toEqual(['100 INVITE', '200 BYE', '200 BYE']);
    expect(of('ended')).toMatchObject([{ how: 'hung_up' }]);
    expect(await pass(5000)).toEqual([]);
    await expectNothingLeft();
  });
});

describe('when the caller requires PRACK', () => {
  test('each response is repeated and waits for the last, and so does the 200', async () => {
    const { peer, call, talk, pass } = await ringing({ Require: '100rel' });
    call.ring();
    call.playEarly(20_000);
    const first = talk.join(await peer.take('180 INVITE'));
    expect(await pass(600)).toEqual(['180 INVITE']);
    talk.request('PRACK', { RAck: '0 1 INVITE' });
    await peer.take('481 PRACK');
    talk.request('PRACK', { RAck: `${first.get('RSeq')} 1 INVITE` });
    const second = await peer.take('183 INVITE');
    expect(Number(second.get('RSeq'))).toBe(Number(first.get('RSeq')) + 1);
    call.answer(20_000);
    expect(await peer.rest()).toEqual(['200 PRACK']);
    talk.request('PRACK', { RAck: `${second.get('RSeq')} 1 INVITE` });
    expect(await peer.rest()).toEqual(['200 PRACK', '200 INVITE']);
  });

  test('our offer can go in the 183, with the answer in the PRACK', async () => {
    const { peer, call, talk, until } = await ringing({ Require: '100rel' }, '');
    call.playEarly(20_000);
    const early = talk.join(await peer.take('183 INVITE'));
    talk.request('PRACK', { RAck: `${early.get('RSeq')} 1 INVITE` }, sdp());
    await until('peer');
    call.answer(20_000);
    expect((await peer.take('200 INVITE')).body).toBe('');
  });

  test('a PRACK that never comes ends the call', async () => {
    const { call, pass, of, expectNothingLeft } = await ringing({ Require: '100rel' });
    call.ring();
    expect((await pass(32_000)).at(-1)).toBe('500 INVITE');
    expect(of('ended')).toHaveLength(1);
    await expectNothingLeft();
  });
});

describe('numbers', () => {
  test.each([
    [`sip:${BUSINESS}@h`, '<sip:x@h>'],
    ['sip:442079460100@h;user=phone', '<sip:x@h>'],
    ['sip:00442079460100@h', '<sip:x@h>'],
    ['sip:%2B442079460100;npdi;rn=+4420@h', '<sip:x@h>'],
    ['tel:+44-20-7946-0100', '<sip:x@h>'],
    [`sip:${BUSINESS}@h`, '<sip:+442079460555@h>'],
    ['sip:h', `sip:${BUSINESS}@h`],
    ['sip:12345678@h', '"Sales, <UK>" <sip:442079460100@h>'],
  ])('%s with To %s dials the business number', async (uri, To) => {
    const { peer, incoming } = await scene({ credentials: { ...ACCOUNT, user: '12345678' } });
    const talk = peer.conversation({ To });
    talk.uri = uri;
    talk.request('INVITE', {}, sdp());
    expect((await incoming()).call.to).toBe(BUSINESS);
  });

  const asserted = { 'P-Asserted-Identity': `"A" <sip:user@h>, <tel:${OUTSIDE}>` };
  test.each([
    ['<sip:442079460999@h>', {}, OUTSIDE],
    ['<sip:00442079460999@h>', {}, OUTSIDE],
    ['<sip:02079460999@h>', {}, OUTSIDE],
    ['<sip:12125550123@h>', {}, '+12125550123'],
    ['<sip:61998@h>', {}, '61998'],
    ['<sip:gateway@h>', asserted, OUTSIDE],
    [`<sip:${OUTSIDE}@h>`, { Privacy: 'none' }, OUTSIDE],
    [`<sip:${OUTSIDE}@h>`, { Privacy: 'critical; ID', ...asserted }, null],
    [`<sip:${OUTSIDE}@h>`, { 'Remote-Party-ID': `<sip:${OUTSIDE}@h>;privacy=full` }, null],
    ['"Anonymous" <sip:anonymous@anonymous.invalid>', asserted, null],
    ['<sip:0000000000@h>', {}, null],
    ['<sip:h>', {}, null],
  ])('From %s with %j is %s', async (from, fields, number) => {
    expect((await ringing({ From: `${from};tag=1`, ...fields })).call.from).toBe(number);
  });
});

describe('what is refused', () => {
  test.each([
    ['INVITE', {}, sdp({ media: 'RTP/AVP 18' }), 488],
    ['INVITE', {}, sdp({ media: 'RTP/SAVP 0' }), 488],
    ['INVITE', { Require: 'precondition' }, sdp(), 420],
    ['INVITE', { 'Content-Type': 'text/plain' }, 'hello', 415],
    ['INVITE', { Supported: 'timer', 'Session-Expires': '30' }, sdp(), 422],
    ['INVITE', { To: '<sip:x@h>;tag=gone' }, sdp(), 481],
    ['BYE', { To: '<sip:x@h>;tag=gone' }, '', 481],
    ['CANCEL', {}, '', 481],
    ['REFER', {}, '', 405],
    ['REGISTER', {}, '', 405],
  ])('%s %j (case %#)', async (method, fields, body, status) => {
    const { peer, arrived, expectNothingLeft } = await scene();
    peer.conversation().request(method, fields, body);
    expect(await peer.rest()).toEqual([`${status} ${method}`]);
    expect(arrived).toEqual([]);
    await expectNothingLeft();
  });

  test("only the carrier's addresses and ranges are heard", async () => {
    const { peer, trunk, arrived, incoming, logText } = await scene({ sources: ['127.0.1.0/24'] });
    const [stranger, second] = [await scriptedPeer('127.0.0.2'), await scriptedPeer('127.0.1.9')];
    stranger.trunkPort = second.trunkPort = trunk.localPort;
    stranger.conversation().request('INVITE', {}, sdp());
    await expect.poll(logText).toContain('127.0.0.2 was ignored');
    await peer.rest();
    expect([arrived, stranger.inbox]).toEqual([[], []]);
    second.conversation().request('INVITE', {}, sdp());
    expect((await incoming()).call.to).toBe(BUSINESS);
  });

  test('OPTIONS says 503 while we are not accepting', async () => {
    const { peer, trunk } = await scene();
    trunk.setAccepting(false);
    peer.conversation().request('OPTIONS');
    await peer.take('503 OPTIONS');
    trunk.setAccepting(true);
    expect(await peer.rest()).toEqual([]);
  });
});

describe('echoed headers', () => {
  test('a caller behind NAT is answered where it sent from', async () => {
    const { peer } = await ringing({ Via: ['SIP/2.0/UDP 10.0.0.9:5999;rport;branch=z9hG4bK1', 'SIP/2.0/TCP [::1]'] });
    expect((await peer.take('100 INVITE')).all('Via')).toEqual([
      `SIP/2.0/UDP 10.0.0.9:5999;branch=z9hG4bK1;received=127.0.0.1;rport=${peer.port}`,
      'SIP/2.0/TCP [::1]',
    ]);
  });

  test('bytes come back unchanged, but a bare line feed starts no header', async () => {
    const name = Buffer.from('Zoë à').toString('latin1');
    const { peer } = await ringing({ From: `"${name}\nX-Extra: 1" <sip:${OUTSIDE}@h>;tag=1` });
    expect((await peer.take('100 INVITE')).get('From')).toBe(`"${name} X-Extra: 1" <sip:${OUTSIDE}@h>;tag=1`);
  });

  test('compact, folded and oddly cased headers are read', async () => {
    const { peer, incoming } = await scene();
    const via = `v: SIP / 2.0 / UDP 127.0.0.1 : ${peer.port} ;BRANCH=z9hG4bK2`;
    const names = `f: <sip:${OUTSIDE}@h>\r\n\t;tag=1\r\nT : sip:${BUSINESS}@h\r\ni:abc\r\ncseq: 1   INVITE`;
    peer.send(`\r\nINVITE sip:h SIP/2.0\r\n${via}\r\n${names}\r\nc: Application/SDP\r\n\r\n${sdp()}`);
    expect((await incoming()).call).toMatchObject({ id: 'abc', from: OUTSIDE, to: BUSINESS });
  });
});
