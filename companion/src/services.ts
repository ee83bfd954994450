import type { SecretStore } from '@batente/client';
import type { Api } from '@batente/domain';

/** Everything outside the companion. Its entry point builds these and hands them to `<App>`. */
export interface Services {
  createApi(token: string | null): Pick<Api, 'pairCompanion' | 'issueQrCode'>;
  secrets: SecretStore;
  newKey(): string;
}
