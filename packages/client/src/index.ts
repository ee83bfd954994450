export { deviceLanguage } from './device-language';
export { createHttpApi } from './http-api';
export { announceLanguage } from './page-language';
export type { SecretStore } from './secret-store';
export { secureStore } from './secure-store';
export { serverUrl } from './server-url';
