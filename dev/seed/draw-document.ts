import { type DocumentFields, formatDate } from '@batente/domain';
import sharp from 'sharp';

/** A photo of an invented document. */
export function drawDocument(
  title: string,
  holder: string,
  { number, issuedOn, expiresOn }: DocumentFields,
): Promise<Buffer> {
  const lines = [
    `Nome: ${holder}`,
    number && `Número: ${number}`,
    issuedOn && `Data de emissão: ${formatDate(issuedOn)}`,
    expiresOn && `Validade: ${formatDate(expiresOn)}`,
  ].filter(Boolean);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="540" viewBox="0 0 1280 960" font-family="sans-serif">
    <rect width="1280" height="960" fill="#c9c2b6"/>
    <rect x="50" y="90" width="1180" height="780" rx="20" fill="#f7f8f1"/>
    <text x="100" y="200" font-size="40" font-weight="bold" fill="#1d4a35">${title}</text>
    <rect x="100" y="240" width="1080" height="4" fill="#1d4a35"/>
    ${lines.map((line, index) => `<text x="100" y="${360 + index * 100}" font-size="44" fill="#1c1c1c">${line}</text>`).join('')}
    <text x="100" y="810" font-size="28" fill="#555">Documento fictício, sem valor legal</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
