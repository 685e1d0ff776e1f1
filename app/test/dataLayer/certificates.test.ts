import { AxiosError, AxiosHeaders } from 'axios';
import { toApiError } from '../../lib/services/apiError';

function messageFor(responseText, headers = {}) {
  const config = { baseURL: 'https://monitor.example.test', headers: new AxiosHeaders(headers) };
  return toApiError(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, { responseText })).message;
}
const SIGNED_IN = { Authorization: 'Bearer token' };

test.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'The certificate for this server is invalid. You might be connecting to a server that is pretending to be…',
  'Das Zertifikat für diesen Server ist ungültig.',
])('a refused certificate is not blamed on the connection: %s', (reason) => {
  expect(messageFor(reason, SIGNED_IN)).toMatch(/^This device does not trust the server’s certificate/);
});

test('where the system gives no reason, certificates are mentioned at sign-in only', () => {
  expect(messageFor('')).toMatch(/cannot be reached.*certificate/);
  expect(messageFor('', SIGNED_IN)).toBe('The server cannot be reached. Check your connection.');
});
