import postgres from 'postgres';

const THIS_MACHINE = /^(?:localhost|127\.0\.0\.1|::1|\/.*)$/i;

/** The `sslmode`s by which an operator gives up some of the check on purpose. */
const OPT_OUTS = ['disable', 'no-verify', 'verify-ca'];

export const TLS_ADVICE =
  'A database across a network must prove who it is. If its certificate is from a private authority, add ?sslrootcert=/path/to/ca.pem to DATABASE_URL. On a network that you trust, ?sslmode=no-verify encrypts without the check, and ?sslmode=disable does not encrypt.';

/** The driver's `ssl` option, or undefined to leave it to the address. Its `require` checks nothing. */
export function tlsOptionFor(url: string): 'require' | 'verify-full' | undefined {
  const query = new URLSearchParams(url.split('?')[1]);
  const mode = query.get('sslmode') ?? query.get('ssl') ?? process.env.PGSSLMODE ?? '';
  if (mode === 'no-verify') return 'require';
  if (OPT_OUTS.includes(mode)) return undefined;
  // The driver connects only when asked, and knows every way in which an address can name a host.
  const isLocal = postgres(url).options.host.every((host) => THIS_MACHINE.test(host));
  return isLocal ? undefined : 'verify-full';
}
