/** Everything that the API offers, a file a topic. The access and bad-input tests go through it. */
import * as accounts from './accounts';
import * as billing from './billing';
import * as customers from './customers';
import * as delivery from './delivery';
import * as design from './design';
import * as enrolment from './enrolment';
import * as search from './search';
import * as support from './support';
import * as till from './till';

// Accounts go last, since their calls change who the callers are.
const TOPICS = [till, search, customers, delivery, enrolment, design, billing, support, accounts];
const gather = (part) => TOPICS.flatMap((topic) => topic[part] ?? []);

/** Name: [who sees the shop's rows]. Nobody writes any. */
export const TABLES = Object.assign({}, ...gather('tables'));
/** Name: [who gets an answer, its arguments]. */
export const SQL_FUNCTIONS = Object.assign({}, ...gather('sqlFunctions'));
/** [path, who gets an answer, its request] */
export const EDGE_FUNCTIONS = gather('edgeFunctions');

/** Each call that takes JSON: [name, caller, a request that it accepts]. */
export const EDGE_REQUESTS = gather('edgeRequests');
export const SQL_REQUESTS = gather('sqlRequests');
