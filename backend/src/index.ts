export { readSettings, type Settings } from './config/settings';
export { openServer, type ServerOptions } from './open-server';
