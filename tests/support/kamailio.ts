// Kamailio in two roles: a carrier's proxy, and the load balancer in front of several of our servers.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { packageFile } from '@/server/paths';
import { makeCertificate } from './certificate';
import { freePorts, launch, scratchFolder } from './launch';

export const KAMAILIO = { kamailio: 'kamailio kamailio-tls-modules', openssl: 'openssl' };

const MODULES = ['tm', 'tmx', 'sl', 'rr', 'pv', 'xlog', 'textops', 'siputils'];

/** Every request inside a dialog must come back along the recorded route. */
const IN_DIALOG = `
  if (is_method("CANCEL")) { if (t_check_trans()) t_relay(); exit; }
  if (!is_method("ACK")) { if (t_precheck_trans()) { t_check_trans(); exit; } t_check_trans(); }
  if (has_totag()) {
    if (loose_route()) { xlog("L_NOTICE", "relayed $rm over $proto\\n"); t_relay(); }
    else if (is_method("ACK")) t_check_trans();
    else sl_send_reply("404", "Not On The Route");
    exit;
  }
  if (is_method("OPTIONS")) { sl_send_reply("200", "OK"); exit; }`;

function start(folder: string, settings: string, routes: string) {
  const config = `#!KAMAILIO
debug=1
log_stderror=yes
children=1
tcp_children=1
auto_aliases=no
disable_sctp=yes
dns=no
rev_dns=no
${settings.replace('MODULES', MODULES.map((name) => `loadmodule "${name}.so"`).join('\n'))}
event_route[core:worker-one-init] { xlog("L_NOTICE", "ready for calls\\n"); }
${routes}
`;
  writeFileSync(join(folder, 'kamailio.cfg'), config);
  return run('kamailio.cfg', folder);
}

async function run(file: string, folder: string, flags: string[] = []) {
  const kamailio = launch(
    'kamailio',
    ['-f', file, '-DD', '-E', '-Y', folder, '-w', folder, '-m', 32, ...flags],
    folder,
  );
  await expect.poll(kamailio.output).toContain('ready for calls');
  return kamailio;
}

/**
 * Challenges the trunk's REGISTER and INVITE, and sends its calls to the phone. The phone's calls go to the registered
 * address. `settings` are those of a server that uses this carrier.
 */
export async function startCarrierProxy(transport: 'udp' | 'tcp' | 'tls', phonePort: number, algorithm = 'MD5') {
  const port = await freePorts();
  const { certFile, keyFile, cert } = makeCertificate();
  const credentials = { user: 'acct', password: 'secret' };
  const kamailio = await start(
    scratchFolder('kamailio'),
    `listen=udp:127.0.0.1:${port}
listen=tcp:127.0.0.1:${port}
listen=tls:127.0.0.1:${port + 1}
enable_tls=yes
loadmodule "tls.so"
modparam("tls", "certificate", "${certFile}")
modparam("tls", "private_key", "${keyFile}")
modparam("tls", "tls_method", "TLSv1.2+")
MODULES
loadmodule "usrloc.so"
loadmodule "registrar.so"
loadmodule "auth.so"
modparam("auth", "algorithm", "${algorithm}")`,
    `request_route {
  ${IN_DIALOG}
  record_route();
  if ($sp == ${phonePort}) {
    if (lookup("location", "sip:${credentials.user}@127.0.0.1")) t_relay();
    else sl_send_reply("480", "Not Registered");
    exit;
  }
  if (!pv_auth_check("example.com", "${credentials.password}", "0", "0")) { auth_challenge("example.com", "1"); exit; }
  consume_credentials();
  if (is_method("REGISTER")) { save("location"); xlog("L_NOTICE", "registered for $hdr(Expires) s\\n"); exit; }
  $ru = "sip:" + $rU + "@127.0.0.1:${phonePort}";
  t_relay();
}`,
  );
  const peer = { host: '127.0.0.1', port: transport === 'tls' ? port + 1 : port };
  return {
    /** Where the phone sends its calls. */
    port,
    output: kamailio.output,
    registered: () => expect.poll(kamailio.output).toMatch(/registered for [1-9]/),
    options: { peer, transport, credentials, tls: { ca: cert } },
    settings: {
      SIP_TRUNK_URI: `sip:${credentials.user}:${credentials.password}@127.0.0.1:${peer.port};transport=${transport}`,
      SIP_TLS_CA: certFile,
    },
  };
}

/** Runs deploy/kamailio.cfg, the file that operators are given. */
export function startBalancer(port: number, carrierPort: number, serverPorts: number[]) {
  const folder = scratchFolder('kamailio');
  const list = join(folder, 'dispatcher.list');
  const servers = serverPorts.map((server) => `1 sip:127.0.0.1:${server} 8\n`);
  writeFileSync(list, `${servers.join('')}2 sip:127.0.0.1:${carrierPort}\n`);
  return run(packageFile('deploy/kamailio.cfg'), folder, ['-l', `udp:127.0.0.1:${port}`, '-A', `PEERS_FILE="${list}"`]);
}
