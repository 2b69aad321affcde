// What happens inside an answered call, whichever side placed it.
import { describe, expect, test } from 'vitest';
import { scene, sdp } from './scripted-peer';

const KEY = Buffer.alloc(30, 7).toString('base64');
const versionOf = (body: string) => Number(/^o=- \d+ (\d+)/m.exec(body)![1]);

describe.each(['inbound', 'outbound'])('in an %s call', (direction) => {
  async function answered(timer?: { weRefresh: boolean; Allow?: string }) {
    const all = await scene();
    const refresher = timer?.weRefresh === (direction === 'outbound') ? 'uac' : 'uas';
    const fields = timer && { Supported: 'timer', 'Session-Expires': `90;refresher=${refresher}`, Allow: timer.Allow };
    const call = await (direction === 'inbound' ? all.answeredIn(fields) : all.answeredOut(fields));
    const change = async (method: string, body: string, fields = {}) => {
      call.talk.request(method, fields, body);
      const ok = await all.peer.take(`200 ${method}`);
      if (method === 'INVITE') call.talk.ack(ok);
      return ok;
    };
    const due = async (ms: number, method: string) => {
      await all.peer.rest();
      all.clock.wind(ms);
      return all.peer.take(method);
    };
    return { ...all, ...call, heard: call, change, due };
  }

  test.each(['INVITE', 'UPDATE'])('%s holds, resumes and moves the audio', async (method) => {
    const { heard, change } = await answered();
    const held = await change(method, sdp({ lines: ['a=sendonly'] }));
    expect(held.body).toContain('a=recvonly');
    expect(heard.audio()).toMatchObject({ weSend: false, peerSends: true });
    expect((await change(method, sdp({ lines: ['a=sendonly'] }))).body).toBe(held.body);
    await change(method, sdp({ address: '0.0.0.0' }));
    expect(heard.audio()).toMatchObject({ weSend: false, peerSends: false });
    const moved = await change(method, sdp({ address: '127.0.0.5', port: 30_100, media: 'RTP/AVP 8 0 101' }));
    expect(moved.body).toContain('m=audio 20000 RTP/AVP 8 101');
    expect(versionOf(moved.body)).toBe(versionOf(held.body) + 2);
    expect(heard.audio()).toMatchObject({ address: '127.0.0.5', port: 30_100, codec: 'PCMA', weSend: true });
  });

  test('a re-INVITE without an offer resumes a held call by the answer in its ACK', async () => {
    const { peer, heard, talk, change } = await answered();
    await change('INVITE', sdp({ lines: ['a=inactive'] }));
    talk.request('INVITE');
    const ok = await peer.take('200 INVITE');
    expect(ok.body).toContain('a=sendrecv');
    talk.ack(ok, sdp({ port: 30_200 }));
    await peer.rest();
    expect(heard.audio()).toMatchObject({ port: 30_200, weSend: true, peerSends: true });
  });

  test('a fax offer, an old CSeq and a wrong tag are refused, and the call goes on', async () => {
    const { peer, heard, talk, change } = await answered();
    talk.request('INVITE', {}, 'v=0\r\nc=IN IP4 127.0.0.1\r\nm=image 30000 udptl t38\r\n');
    talk.request('UPDATE', { CSeq: '0 UPDATE' }, sdp({ port: 1234 }));
    talk.request('BYE', { From: '<sip:x@h>;tag=stranger' });
    expect(await peer.rest()).toEqual(['488 INVITE', '500 UPDATE', '481 BYE']);
    await change('UPDATE', '');
    expect([heard.of('peer').length, heard.of('ended')]).toEqual([1, []]);
  });

  test('a digit by INFO counts once', async () => {
    const { peer, heard, talk } = await answered();
    const relay = { 'Content-Type': 'application/dtmf-relay' };
    peer.send(talk.request('INFO', relay, 'Signal=1\r\nDuration=160\r\n').text);
    talk.request('INFO', relay, 'Duration=160\r\nSignal= 11\r\n');
    talk.request('INFO', { 'Content-Type': 'application/dtmf' }, '*');
    talk.request('INFO', { 'Content-Type': 'text/plain' }, '5');
    expect(await peer.rest()).toEqual(Array(5).fill('200 INFO'));
    expect(heard.of('digit').map(({ digit }) => digit)).toEqual(['1', '#', '*']);
  });

  test.each(['INVITE', 'UPDATE'])('we refresh by %s, and the call outlives four periods', async (method) => {
    const { peer, heard, due } = await answered({ weRefresh: true, Allow: `ACK, BYE, ${method}` });
    for (let round = 0; round < 8; round++) {
      const refresh = await due(45_000, method);
      expect(refresh.get('Session-Expires')).toBe('90;refresher=uac');
      peer.reply(refresh, 200, { 'Session-Expires': '90;refresher=uac' }, method === 'INVITE' ? sdp() : '');
      if (method === 'INVITE') expect((await peer.take('ACK')).cseq).toBe(refresh.cseq);
    }
    expect([heard.of('peer').length, heard.of('ended')]).toEqual([1, []]);
  });

  test.each(['INVITE', 'UPDATE'])('the carrier refreshes by %s, and the call ends when it stops', async (method) => {
    const { heard, change, pass, expectNothingLeft } = await answered({ weRefresh: false });
    for (let round = 0; round < 8; round++) {
      expect(await pass(45_000)).toEqual([]);
      const fields = { Supported: 'timer', 'Session-Expires': '90;refresher=uac' };
      const ok = await change(method, method === 'INVITE' ? sdp() : '', fields);
      expect([ok.get('Session-Expires'), ok.get('Require')]).toEqual(['90;refresher=uac', 'timer']);
    }
    expect(await pass(60_000)).toEqual(['BYE']);
    expect(heard.of('ended')).toMatchObject([{ how: 'carrier_failure' }]);
    await expectNothingLeft();
  });

  test('glare: both re-INVITEs get 491, and ours is tried again', async () => {
    const { peer, talk, heard, due, change } = await answered({ weRefresh: true });
    const ours = await due(45_000, 'INVITE');
    talk.request('INVITE', {}, sdp({ port: 30_300 }));
    talk.ack(await peer.take('491 INVITE'));
    peer.reply(ours, 491);
    const again = await due(4000, 'INVITE');
    expect([again.cseq, again.body]).toEqual([ours.cseq + 1, ours.body]);
    peer.reply(again, 200, {}, sdp());
    await change('INVITE', sdp({ port: 30_300 }));
    expect(heard.audio()!.port).toBe(30_300);
  });

  test('a refresh follows a 422, falls back from UPDATE, and ends the call on a 481', async () => {
    const { peer, heard, due, expectNothingLeft } = await answered({ weRefresh: true, Allow: 'UPDATE' });
    peer.reply(await due(45_000, 'UPDATE'), 422, { 'Min-SE': '600' });
    const longer = await peer.take('UPDATE');
    expect(longer.get('Session-Expires')).toBe('600;refresher=uac');
    peer.reply(longer, 405);
    peer.reply(await peer.take('INVITE'), 481);
    expect(await heard.until('ended')).toMatchObject({ how: 'carrier_failure' });
    await expectNothingLeft();
  });

  test('the 200 for a refresh is acknowledged even after we hung up', async () => {
    const { peer, call, due, expectNothingLeft } = await answered({ weRefresh: true });
    const refresh = await due(45_000, 'INVITE');
    call.end();
    peer.reply(refresh, 200, { 'Session-Expires': '90' }, sdp());
    expect(await peer.rest()).toEqual(['BYE', 'ACK']);
    await expectNothingLeft();
  });
});

test('we refresh for a caller that knows nothing of timers, when a proxy asks for them', async () => {
  const { ok } = await (await scene()).answeredIn({ 'Session-Expires': '120' });
  expect([ok.get('Session-Expires'), ok.get('Require')]).toEqual(['120;refresher=uas', undefined]);
});

describe('offers', () => {
  const dynamic = ['a=rtpmap:96 opus/48000/2', 'a=rtpmap:97 pcma/8000', 'a=rtpmap:98 telephone-event/48000'];
  test.each([
    [{ lines: ['a=ptime:30'] }, { packetMs: 30 }, 'a=ptime:30'],
    [{ lines: ['a=maxptime:10'] }, { packetMs: 10 }, 'a=ptime:10'],
    [{ lines: ['a=ptime:9000'] }, { packetMs: 60 }, 'a=ptime:60'],
    [{ media: 'RTP/AVP 96 97 98 101', lines: dynamic }, { codec: 'PCMA', payloadType: 97 }, 'RTP/AVP 97 101\r'],
    [{ lines: ['c=IN IP4 127.0.0.7'] }, { address: '127.0.0.7' }, 'c=IN IP4 127.0.0.1'],
    [{ lines: ['m=video 30002 RTP/AVP 34', 'a=inactive'] }, { weSend: true }, 'sendrecv\r\nm=video 0 RTP/AVP 34'],
  ])('%j gives %j', async (offer, expected, line) => {
    const { ok, audio } = await (await scene()).answeredIn({}, sdp(offer));
    expect(audio()).toMatchObject(expected);
    expect(ok.body).toContain(line);
  });

  test('SDP is found inside a multipart body', async () => {
    const body = `--b\r\nContent-Type: application/isup\r\n\r\n\x01\r\n--b\r\nContent-Type: application/sdp\r\n\r\n${sdp()}\r\n--b--`;
    const { audio } = await (await scene()).answeredIn({ 'Content-Type': 'multipart/mixed; boundary="b"' }, body);
    expect(audio()!.port).toBe(30_000);
  });

  test('digits may use another payload type in each direction', async () => {
    const answer = sdp({ media: 'RTP/AVP 0 96', lines: ['a=rtpmap:96 telephone-event/8000'] });
    expect((await (await scene()).answeredOut({}, answer)).audio()!.digits).toEqual({ send: 96, receive: 101 });
  });

  test.each(['RTP/SAVP', 'RTP/AVP'])('a key offered under %s is accepted', async (protocol) => {
    const lines = [
      `a=crypto:1 AEAD_AES_256_GCM inline:${KEY}`,
      `a=crypto:2 AES_CM_128_HMAC_SHA1_80 inline:${KEY}|2^20|1:4`,
      `a=crypto:3 AES_CM_128_HMAC_SHA1_80 inline:${KEY} UNENCRYPTED_SRTP`,
      `a=crypto:4 AES_CM_128_HMAC_SHA1_32 inline:${KEY}|2^31`,
    ];
    const { ok, audio } = await (await scene()).answeredIn({}, sdp({ media: `${protocol} 0`, lines }));
    expect(audio()!.srtp).toMatchObject({ suite: 'AES_CM_128_HMAC_SHA1_32', remoteKey: KEY });
    expect(ok.body).toContain(`a=crypto:4 AES_CM_128_HMAC_SHA1_32 inline:${audio()!.srtp!.localKey}`);
  });

  test('with SRTP required, plain audio is refused both ways', async () => {
    const { peer, answeredOut, logText } = await scene({ srtp: true });
    expect((await answeredOut()).story()).toEqual(['ended']);
    peer.conversation().request('INVITE', {}, sdp());
    await peer.take('488 INVITE');
    expect(logText()).toContain('SIP_SRTP');
  });
});

describe('orphans', () => {
  test('an answered call gets a BYE along its route, above any CSeq that was used', async () => {
    const dead = await scene();
    const route = `<sip:127.0.0.1:${dead.peer.port};lr>`;
    const { saved, invite } = await dead.answeredOut({ 'Record-Route': route });
    (await scene()).trunk.hangUpOrphan(saved());
    const bye = await dead.peer.take('BYE');
    expect([bye.get('From'), bye.get('Call-ID'), bye.get('Route')]).toEqual([
      invite.get('From'),
      invite.get('Call-ID'),
      route,
    ]);
    expect(bye.get('To')).toContain('tag=far');
    expect(bye.cseq).toBeGreaterThan(invite.cseq + 1000);
  });

  test('a call that we were placing is cancelled, and hung up if it was answered meanwhile', async () => {
    const { peer, dial } = await scene({ srtp: true });
    const placed = dial();
    const invite = await peer.take('INVITE');
    expect(JSON.stringify(placed.saved())).not.toContain('inline:');
    (await scene()).trunk.hangUpOrphan(placed.saved());
    const cancel = await peer.take('CANCEL');
    expect([cancel.get('Via'), cancel.cseq]).toEqual([invite.get('Via'), invite.cseq]);
    peer.reply(invite, 200, {}, sdp());
    expect(await peer.rest()).toEqual(['ACK', 'BYE']);
  });

  test('a call that was ringing here is refused', async () => {
    const { peer, incoming } = await scene();
    const invite = peer.conversation().request('INVITE', {}, sdp());
    const taken = await incoming();
    (await scene()).trunk.hangUpOrphan(taken.saved());
    expect((await peer.take('480 INVITE')).get('Via')).toBe(invite.get('Via'));
  });
});
