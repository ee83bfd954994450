export { QrScanner } from '@batente/frontend/src/services/device/QrScanner';
