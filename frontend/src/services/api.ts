import { createHttpApi, serverUrl } from '@batente/client';
import type { Services } from './services';

export const createApi: Services['createApi'] = (currentToken) => createHttpApi(serverUrl(), currentToken);
