import { randomBytes } from 'node:crypto';
import { connect } from 'node:net';
import sharp from 'sharp';
import { fileOf } from './client.ts';
import type { Member } from './company.ts';

export const MB = 1024 * 1024;

const padded = (start: string, size: number) => Buffer.concat([Buffer.from(start)], size);

export const pdfBytes = (size = 2000) => padded('%PDF-1.7\n', size);
export const executableBytes = () => padded('MZ', 2000);

export const plainPhoto = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: '#8ab' } });

/** A JPEG of over 15 MB: grain is what a camera's files are made of. */
export function hugePhotoBytes() {
  const raw = { width: 5000, height: 3750, channels: 1 } as const;
  return sharp(randomBytes(raw.width * raw.height), { raw })
    .jpeg({ quality: 97 })
    .toBuffer();
}

export const uploadPdf = (member: Member, name = 'atestado.pdf') =>
  member.api.createUpload({ body: fileOf(name, pdfBytes()) });

function rawRequest(serverUrl: string, token: string, firstLine: string, rest: string[]) {
  const { hostname, port } = new URL(serverUrl);
  const socket = connect(Number(port), hostname).on('error', () => {});
  socket.write(
    [`${firstLine} HTTP/1.1`, 'Host: batente', `Authorization: Bearer ${token}`, ...rest].join('\r\n'),
  );
  return socket;
}

/** Sends most of a 10 MB file and then goes silent. The caller destroys the socket. */
export function stallUpload(serverUrl: string, token: string, sent: Buffer) {
  const socket = rawRequest(serverUrl, token, 'POST /api/uploads', [
    'Content-Type: multipart/form-data; boundary=edge',
    `Content-Length: ${10 * MB}`,
    '',
    '--edge',
    'Content-Disposition: form-data; name="file"; filename="a.pdf"',
    '\r\n',
  ]);
  socket.write(sent);
  return socket;
}

/** Sends all but the last byte of a JSON body. */
export function stallJson(serverUrl: string, token: string, path: string, sent: Buffer) {
  const socket = rawRequest(serverUrl, token, `POST /api${path}`, [
    'Content-Type: application/json',
    `Content-Length: ${sent.length + 1}`,
    '\r\n',
  ]);
  socket.write(sent);
  return socket;
}

/** Asks for a file and never reads it. */
export const stallDownload = (serverUrl: string, token: string, path: string) =>
  rawRequest(serverUrl, token, `GET /api${path}`, ['\r\n']);
