/** A response header with the server's time in Unix milliseconds, by which the app corrects its clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
