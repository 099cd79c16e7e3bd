import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { onTestFinished } from 'vitest';
import { freePort } from '../../dev/free-port';
import { eventually } from './mailbox';
import { findExim } from './programs';

const NOBODY = 65_534;

/** Its only transport writes into the folder, so it cannot pass mail on. It knows every address but `nobody@…`. */
const configuration = (folder, port, { uid, gid }) => `
exim_user = ${uid}
exim_group = ${gid}
exim_path = ${findExim()}
keep_environment =
primary_hostname = mail.aldergate.test
local_interfaces = <; 127.0.0.1
daemon_smtp_ports = ${port}
spool_directory = ${folder}/spool
log_file_path = ${folder}/%s.log
pid_file_path = ${folder}/pid
tls_certificate = ${folder}/certificate.pem
tls_privatekey = ${folder}/key.pem
acl_smtp_rcpt = recipient

begin acl
recipient:
  require authenticated = *
  deny local_parts = nobody
    message = 550 5.1.1 No such user
  accept

begin routers
everyone:
  driver = accept
  transport = folder

begin transports
folder:
  driver = appendfile
  directory = ${folder}/mail
  maildir_format
  user = ${uid}
  group = ${gid}

begin authenticators
PLAIN:
  driver = plaintext
  server_advertise_condition = \${if def:tls_in_cipher}
  server_condition = \${if and {{eq{$auth2}{purchasing}} {eq{$auth3}{hunter2}}}}
`;

/** Debian's Exim on loopback, which takes mail only after STARTTLS and a login. It lasts as long as the test. */
export async function startExim() {
  const folder = mkdtempSync(join(tmpdir(), 'countersign-exim-'));
  const account =
    process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : { uid: process.getuid(), gid: process.getgid() };
  chownSync(folder, account.uid, account.gid);
  const options = { ...account, cwd: folder };
  const certificate =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=mail -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem';
  execFileSync('openssl', certificate.split(' '), { ...options, stdio: 'pipe' });

  const port = await freePort();
  writeFileSync(join(folder, 'exim.conf'), configuration(folder, port, account));
  const server = spawn(findExim(), ['-C', join(folder, 'exim.conf'), '-bdf'], options);
  const ended = once(server, 'close');
  let output = '';
  server.stderr.on('data', (text) => (output += text));
  onTestFinished(async () => {
    server.kill();
    await ended;
    rmSync(folder, { recursive: true, maxRetries: 5 });
  });
  await eventually('Exim to start', () => {
    if (server.exitCode !== null) throw new Error(output);
    return isListening(port);
  });

  const inbox = join(folder, 'mail/new');
  const names = () => (existsSync(inbox) ? readdirSync(inbox) : []);
  return {
    host: `127.0.0.1:${port}`,
    certificate: join(folder, 'certificate.pem'),
    delivered: () => Promise.all(names().map((name) => simpleParser(readFileSync(join(inbox, name))))),
  };
}

async function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  const greeted = await once(socket, 'data').catch(() => false);
  socket.destroy();
  return greeted;
}
