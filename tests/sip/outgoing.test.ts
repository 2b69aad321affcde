// Calls that we place, against a scripted carrier.
import { describe, expect, test } from 'vitest';
import { BUSINESS, OUTSIDE } from './rig';
import { ACCOUNT, scene, scriptedPeer, sdp, signedWith } from './scripted-peer';

describe('progress', () => {
  test('a bare 180 asks for local ringback, and a 183 with SDP brings early media first', async () => {
    const { peer, dial } = await scene();
    const placed = dial();
    const invite = await peer.take('INVITE');
    peer.reply(invite, 180);
    peer.reply(invite, 183, {}, sdp({ port: 30_002 }));
    peer.reply(invite, 200, {}, sdp({ port: 30_004, media: 'RTP/AVP 8' }));
    await placed.until('answered');
    expect(placed.story()).toEqual(['progress', 'peer', 'progress', 'peer', 'answered']);
    expect(placed.of('progress').map(({ earlyMedia }) => earlyMedia)).toEqual([false, true]);
    expect(placed.audio()).toMatchObject({ port: 30_004, codec: 'PCMA', payloadType: 8, digits: null });
  });

  test('a reliable response gets one PRACK, and its answer stands for a 200 without SDP', async () => {
    const { peer, dial } = await scene();
    const placed = dial();
    const invite = await peer.take('INVITE');
    for (const RSeq of ['7', '7', '9']) peer.reply(invite, 183, { Require: '100rel', RSeq }, sdp());
    const prack = await peer.take('PRACK');
    expect(prack.get('RAck')).toBe(`7 ${invite.cseq} INVITE`);
    peer.reply(prack, 200);
    expect(await peer.rest()).toEqual([]);
    peer.reply(invite, 200);
    await placed.until('answered');
    placed.call.end();
    expect((await peer.take('ACK')).cseq).toBe(invite.cseq);
    expect((await peer.take('BYE')).cseq).toBeGreaterThan(prack.cseq);
  });

  test('an UPDATE before the answer moves the audio, and the 200 does not move it back', async () => {
    const { peer, dial } = await scene();
    const placed = dial();
    const invite = await peer.take('INVITE');
    peer.reply(invite, 183, {}, sdp());
    peer.calleeOf(invite).request('UPDATE', {}, sdp({ port: 30_010 }));
    expect((await peer.take('200 UPDATE')).body).toContain('m=audio 20000');
    peer.reply(invite, 200, {}, sdp());
    await placed.until('answered');
    expect(placed.audio()!.port).toBe(30_010);
  });

  test.each([
    [486, {}, 'busy'],
    [603, {}, 'declined'],
    [404, {}, 'invalid_number'],
    [484, {}, 'invalid_number'],
    [480, {}, 'no_answer'],
    [480, { Reason: 'Q.850;cause=17;text="busy, sorry"' }, 'busy'],
    [408, {}, 'carrier_failure'],
    [302, {}, 'carrier_failure'],
    [403, {}, 'carrier_failure'],
    [407, {}, 'carrier_failure'],
    [503, {}, 'carrier_failure'],
  ])('%i %j ends as %s, and each repeat is acknowledged', async (status, fields, how) => {
    const { peer, dial, expectNothingLeft } = await scene();
    const placed = dial();
    const invite = await peer.take('INVITE');
    peer.reply(invite, status, fields);
    peer.reply(invite, status, fields);
    expect((await peer.take('ACK')).get('Via')).toBe(invite.get('Via'));
    expect(await peer.rest()).toEqual(['ACK']);
    expect(placed.of('ended')).toEqual([{ type: 'ended', how, status }]);
    await expectNothingLeft();
  });

  test('a silent carrier is asked five times, then the call fails, and a late answer is undone', async () => {
    const { peer, dial, pass, expectNothingLeft } = await scene();
    const placed = dial();
    const invite = await peer.take('INVITE');
    expect(await pass(7900)).toEqual(Array(4).fill('INVITE'));
    expect(placed.story()).toEqual([]);
    expect(await pass(10_000)).toEqual([]);
    expect(placed.of('ended')).toMatchObject([{ how: 'carrier_failure' }]);
    peer.reply(invite, 200, {}, sdp());
    expect(await peer.rest()).toEqual(['ACK', 'BYE']);
    await expectNothingLeft();
  });

  test('an answer without usable audio is acknowledged and hung up', async () => {
    const { peer, answeredOut } = await scene();
    const placed = await answeredOut({}, sdp({ media: 'RTP/AVP 18' }));
    await peer.take('BYE');
    expect(placed.story()).toEqual(['ended']);
  });
});

describe('giving up', () => {
  test('CANCEL waits for a provisional response', async () => {
    const { peer, dial, expectNothingLeft } = await scene();
    const placed = dial();
    const invite = await peer.take('INVITE');
    placed.call.end();
    placed.call.end();
    expect(await peer.rest()).toEqual([]);
    peer.reply(invite, 180);
    const cancel = await peer.take('CANCEL');
    expect([cancel.uri, cancel.get('Via'), cancel.get('To')]).toEqual([
      invite.uri,
      invite.get('Via'),
      invite.get('To'),
    ]);
    peer.reply(cancel, 200);
    peer.reply(invite, 487);
    expect(await peer.rest()).toEqual(['ACK']);
    expect(placed.story()).toEqual([]);
    await expectNothingLeft();
  });

  test('a CANCEL that crosses the 200 is followed by ACK and BYE along the route set', async () => {
    const { peer, dial, expectNothingLeft } = await scene();
    const placed = dial();
    const invite = await peer.take('INVITE');
    peer.reply(invite, 180);
    await placed.until('progress');
    placed.call.end();
    await peer.take('CANCEL');
    const routes = ['<sip:inner.example.com;lr>', `<sip:127.0.0.1:${peer.port};lr>`];
    peer.reply(invite, 200, { 'Record-Route': routes.join(', '), Contact: '<sip:phone@10.0.0.9>' }, sdp());
    for (const method of ['ACK', 'BYE']) {
      const request = await peer.take(method);
      expect([request.uri, request.all('Route')]).toEqual(['sip:phone@10.0.0.9', routes.toReversed()]);
    }
    await expectNothingLeft();
  });

  test('a repeated 200 gets the same ACK, and a second fork that answers is hung up', async () => {
    const { peer, answeredOut } = await scene();
    const placed = await answeredOut();
    peer.reply(placed.invite, 200, {}, sdp());
    expect((await peer.take('ACK')).text).toBe(placed.ack.text);
    peer.reply(placed.invite, 200, {}, sdp({ port: 31_000 }), 'other');
    expect((await peer.take('ACK')).get('To')).toContain('tag=other');
    expect((await peer.take('BYE')).get('To')).toContain('tag=other');
    expect(placed.story()).toEqual(['peer', 'answered']);
  });

  test('an unanswered BYE is repeated at gaps of at most 4 s, for 32 s', async () => {
    const { peer, answeredOut, pass, expectNothingLeft } = await scene();
    (await answeredOut()).call.end();
    await peer.take('BYE');
    expect(await pass(40_000)).toEqual(Array(10).fill('BYE'));
    await expectNothingLeft();
  });
});

describe('routes', () => {
  test('a strict router gets its own URI on the request line', async () => {
    const { peer, answeredOut } = await scene();
    const router = `sip:127.0.0.1:${peer.port}`;
    const { ack } = await answeredOut({ 'Record-Route': ['<sip:b.example.com;lr>', `<${router}>`] });
    expect([ack.uri, ack.all('Route')]).toEqual([router, ['<sip:b.example.com;lr>', peer.contact]]);
  });

  test.each([
    [['127.0.0.2'], true],
    [[], false],
  ])('with sources %j, requests go straight to a Contact at 127.0.0.2: %s', async (sources, direct) => {
    const other = await scriptedPeer('127.0.0.2');
    const { peer, dial } = await scene({ sources });
    dial();
    peer.reply(await peer.take('INVITE'), 200, { Contact: other.contact }, sdp());
    expect((await (direct ? other : peer).take('ACK')).uri).toBe(other.contact.slice(1, -1));
  });
});

describe('digest', () => {
  test.each([
    [401, 'WWW-Authenticate', 'Authorization', '', 'md5'],
    [407, 'Proxy-Authenticate', 'Proxy-Authorization', ', qop="auth-int, auth", opaque="o,1"', 'md5'],
    [401, 'WWW-Authenticate', 'Authorization', ', qop="auth", algorithm=SHA-256', 'sha256'],
  ])('%i %s gets %s%s, on the INVITE and the BYE', async (status, asks, answers, extra, hash) => {
    const { peer, dial } = await scene({ credentials: ACCOUNT });
    const challenge = {
      [asks]: ['Digest realm="r", nonce="x", algorithm=AKAv1-MD5', `Digest realm="r", nonce="n"${extra}`],
    };
    const placed = dial();
    const first = await peer.take('INVITE');
    peer.reply(first, status, challenge);
    const second = await peer.take('INVITE');
    expect(signedWith(ACCOUNT.password, second, answers, hash)).toBe(true);
    expect([second.cseq, second.get('From')]).toEqual([first.cseq + 1, first.get('From')]);
    peer.reply(second, 200, {}, sdp());
    await placed.until('answered');
    placed.call.end();
    peer.reply(await peer.take('BYE'), status, challenge);
    expect(signedWith(ACCOUNT.password, await peer.take('BYE'), answers, hash)).toBe(true);
  });

  test('a stale nonce is tried again, and a wrong password is not', async () => {
    const { peer, dial, logText } = await scene({ credentials: ACCOUNT });
    const placed = dial();
    for (const rest of ['nonce="1"', 'nonce="2", stale=TRUE', 'nonce="3"']) {
      peer.reply(await peer.take('INVITE'), 407, { 'Proxy-Authenticate': `Digest realm="r", ${rest}` });
    }
    expect(await placed.until('ended')).toMatchObject({ how: 'carrier_failure', status: 407 });
    expect(await peer.rest()).not.toContain('INVITE');
    expect(logText()).toContain('SIP_TRUNK_URI');
  });

  test("a proxy's and a server's challenges are both answered", async () => {
    const { peer, dial } = await scene({ credentials: ACCOUNT });
    dial();
    peer.reply(await peer.take('INVITE'), 407, { 'Proxy-Authenticate': 'Digest realm="p", nonce="1", qop="auth"' });
    peer.reply(await peer.take('INVITE'), 401, { 'WWW-Authenticate': 'Digest realm="s", nonce="2"' });
    const third = await peer.take('INVITE');
    expect(third.get('Proxy-Authorization')).toContain('nc=00000002');
    for (const header of ['Authorization', 'Proxy-Authorization']) {
      expect(signedWith(ACCOUNT.password, third, header)).toBe(true);
    }
  });

  test('a call that was given up does not answer a challenge', async () => {
    const { peer, dial } = await scene({ credentials: ACCOUNT });
    dial().call.end();
    peer.reply(await peer.take('INVITE'), 401, { 'WWW-Authenticate': 'Digest realm="r", nonce="1"' });
    expect(await peer.rest()).toEqual(['ACK']);
  });
});

describe('addressing', () => {
  test('numbers go with a plus, or without where the carrier wants that', async () => {
    for (const [numberFormat, to, from] of [
      ['plus', OUTSIDE, BUSINESS],
      ['digits', OUTSIDE.slice(1), BUSINESS.slice(1)],
    ] as const) {
      const { peer, dial } = await scene({ numberFormat });
      dial();
      const invite = await peer.take('INVITE');
      expect(invite.uri).toContain(`sip:${to}@127.0.0.1:${peer.port}`);
      for (const header of ['From', 'P-Asserted-Identity']) expect(invite.get(header)).toContain(`<sip:${from}@`);
    }
  });

  test('a forwarded call from a withheld number names only the business number', async () => {
    const { peer, dial } = await scene();
    dial({ from: null, divertedBy: BUSINESS });
    const invite = await peer.take('INVITE');
    expect(invite.get('From')).toContain('anonymous@anonymous.invalid');
    expect(invite.get('Privacy')).toBe('id');
    expect(invite.get('Diversion')).toContain(`<sip:${BUSINESS}@`);
  });

  test('PUBLIC_IP stands in Via, Contact and SDP', async () => {
    const { peer, dial } = await scene({ publicIp: '192.0.2.10' });
    dial();
    const invite = await peer.take('INVITE');
    for (const text of [invite.get('Via'), invite.get('Contact'), invite.body]) expect(text).toContain('192.0.2.10');
  });

  test.each(['to', 'from', 'divertedBy'])('text in `%s` never reaches the wire', async (field) => {
    const { peer, dial } = await scene();
    const placed = dial({ [field]: `${OUTSIDE}\r\nX-Extra: 1` });
    expect(placed.story()).toEqual([]);
    expect(await placed.until('ended')).toMatchObject({ how: 'invalid_number' });
    expect(await peer.rest()).toEqual([]);
  });
});
