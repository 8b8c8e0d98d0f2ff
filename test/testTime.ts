/** The instant at which screen tests, end-to-end tests and screenshots start: a Sunday. */
export const TEST_NOW = new Date('2027-01-10T13:42:00+05:30');
export const TEST_TIME_ZONE = 'Asia/Kolkata';
