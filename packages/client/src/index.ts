export { deviceLanguage } from './device-language';
export { createHttpApi } from './http-api';
export { installForOfflineUse } from './offline-install';
export { announceLanguage } from './page-language';
export { createResender } from './resender';
export type { SecretStore } from './secret-store';
export { secureStore } from './secure-store';
export { serverUrl } from './server-url';
