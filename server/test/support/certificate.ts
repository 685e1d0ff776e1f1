import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { scratchFolder } from './command';

/** The files of a self-signed certificate for 127.0.0.1, named as the server's settings are. */
export function newCertificate() {
  const folder = scratchFolder();
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
  return { TLS_CERT, TLS_KEY };
}
