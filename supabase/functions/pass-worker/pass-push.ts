/** Why a phone, or Google, was not told. */
export interface Miss {
  /**
   * - `gone`: it no longer holds the pass.
   * - `hopeless`: no retry can succeed.
   * - `refused`: a retry may.
   * - `busy`: the service asked us to wait.
   * - `postponed`: it was not tried, since this run has no time left.
   */
  why: 'gone' | 'hopeless' | 'refused' | 'busy' | 'postponed';
  /** In words that the shop may see, so with no token in them. */
  answer?: string;
  /** Absent for Google, which has no registrations. */
  registration?: string;
}

export interface PassPush {
  /** Tells a pass's wallets that it has changed, and answers which of them were missed. */
  notify(deviceRegistrationIds: string[], passSerial: string): Promise<Miss[]>;
}
