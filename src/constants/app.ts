import { version } from '../../package.json';

export const APP_NAME = 'Dewcurve';
export const APP_VERSION = version;
