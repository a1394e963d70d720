const first = Number(process.env.STAMPFINCH_PORT || 54321);

/** Each command has ports of its own, so that tests never touch the demo. STAMPFINCH_PORT moves them all. */
export const PORTS = {
  demo: first,
  phones: first + 20,
  test: first + 100,
  web: first + 109,
  tools: first + 150,
  confirmEmail: first + 200,
  simulation: first + 300,
  storedData: first + 400,
  bench: first + 500,
};
