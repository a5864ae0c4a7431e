/** A response header with the server's time in Unix milliseconds, by which the app corrects its clock. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A request header with the phone build's version, such as 1.2.0. The web app does not send it. */
export const APP_VERSION_HEADER = 'x-app-version';
