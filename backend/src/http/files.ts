import { ApiError } from '@batente/domain';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { OutgoingFile, ReceiveFile } from '../files.ts';
import { MAX_SILENCE_MS } from './transfers.ts';

const MULTIPART_FRAMING_BYTES = 16_384;

/** React Native sends a file's name percent-encoded, and a browser as it is. */
function asWritten(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

export function fileReceiver(request: FastifyRequest): ReceiveFile {
  return async (maxBytes) => {
    if (Number(request.headers['content-length']) > maxBytes + MULTIPART_FRAMING_BYTES) {
      throw new ApiError('too_large');
    }
    // The parser cuts a file at its limit without an error, so it is allowed one byte more than we are.
    const part = await request.file({ limits: { fileSize: maxBytes + 1 } }).catch(() => undefined);
    if (!part) throw new ApiError('invalid_request', { file: 'required' });

    async function* withinLimit(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
      let receivedBytes = 0;
      try {
        for await (const chunk of chunks) {
          receivedBytes += chunk.length;
          if (receivedBytes <= maxBytes) yield chunk;
        }
      } catch {
        throw new ApiError('invalid_request', { file: 'invalid' });
      }
      if (receivedBytes > maxBytes) throw new ApiError('too_large');
    }
    const name = asWritten(part.filename).replace(/\p{C}/gu, '').slice(-200);
    return { name, chunks: withinLimit(part.file) };
  };
}

export function sendFile(reply: FastifyReply, file: OutgoingFile): FastifyReply {
  reply.raw.setTimeout(MAX_SILENCE_MS);
  return reply
    .type(file.contentType)
    .header('content-disposition', contentDisposition(file.name))
    .send(file.content);
}
