const first = (byDefault: number) => Number(process.env.STAMPFINCH_PORT || byDefault);

const demo = first(54321);
// From 32768 up, any outgoing connection may be given a port, and tests make thousands.
const tests = first(24321);

/** Each command has ports of its own, so that tests never touch the demo. STAMPFINCH_PORT moves them all. */
export const PORTS = {
  demo,
  phones: demo + 20,
  test: tests + 100,
  web: tests + 109,
  tools: tests + 150,
  confirmEmail: tests + 200,
  simulation: tests + 300,
  storedData: tests + 400,
  bench: tests + 500,
};
