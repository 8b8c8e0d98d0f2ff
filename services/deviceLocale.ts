export interface DeviceLocale {
  /** Returns the ISO 3166-1 alpha-2 country code, such as "IN". */
  getRegion(): string;
}
