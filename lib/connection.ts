/** How the last try at the server went. The banner and Support both speak from this. */
import { codeOf, Fault } from './fault';

export type Connection =
  'unknown' | 'online' | 'no_network' | 'login_page' | 'server_problem' | 'update_required';

/** A web page answered in our server's place. To most callers it is one more way of being unreachable. */
export class LoginPageFault extends Fault {
  constructor(cause?: unknown) {
    super('unreachable', "Can't reach the server. The Wi-Fi wants a login first.", cause);
  }
}

export const serverProblem = (cause?: unknown) =>
  new Fault('server_error', 'The server had a problem. Try again.', cause);

export function connectionAfter(error: unknown): Connection {
  if (error instanceof LoginPageFault) return 'login_page';
  const code = codeOf(error);
  return code === 'unreachable' ? 'no_network' : code === 'update_required' ? code : 'server_problem';
}

export const isCutOff = (connection: Connection) =>
  connection === 'no_network' || connection === 'login_page';
