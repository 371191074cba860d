export interface Clock {
  getNow(): Date;
  /** Returns the device's current IANA time zone, such as `Europe/Lisbon`. */
  getTimeZone(): string;
}
