import { apiAt } from './client.ts';
import { facePunch, type Member } from './company.ts';

/** A companion device, paired with the site through the API. */
export async function pairCompanion(
  server: { url: string },
  { hr, site }: { hr: Pick<Member, 'api'>; site: { id: string } },
) {
  const { code, companionId: id } = await hr.api.offerPairing({ params: { id: site.id } });
  const { token } = await apiAt(server.url).pairCompanion({ body: { code, name: 'Gate tablet' } });
  const api = apiAt(server.url, () => token);
  return {
    id,
    token,
    api,
    nextCode: async () => (await api.issueQrCode({})).code,
    revoke: () => hr.api.revokeCompanion({ params: { id } }),
  };
}

/** A QR punch made on site. */
export const qrPunch = (at: string | Date, qrCode: string | null, changes = {}) =>
  facePunch(at, { method: 'qr', livenessPassed: false, matchScore: null, qrCode, ...changes });
