export { secureStore as secrets } from '@batente/client';
