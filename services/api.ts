import { createApi } from './auth/client';
import { transport } from './auth/transport';
import { session } from './session';

export { ApiFailure, isTokenRefusal, readReply, unreachable } from './auth/transport';

export const api = createApi(session, transport);
