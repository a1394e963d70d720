/** The fakes listen a few ports above the stack that they serve. */
export const FAKES_PORT_OFFSET = 7;

export const fakesBeside = (stackUrl: string) =>
  stackUrl.replace(/\d+$/, (port) => String(Number(port) + FAKES_PORT_OFFSET));
