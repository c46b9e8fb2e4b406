export { createApi, type Api } from './api';
export { ApiError } from './api-error';
export type { Session } from './generated/types.gen';
export type { UserApi } from './user-api';
