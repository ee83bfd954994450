import { z } from 'zod';
import { FACE_VECTOR_LENGTH } from './match.ts';

/** A face vector as base64 of 32-bit floats, a quarter of its size as JSON numbers. */
export const packedVector = z.codec(z.base64(), z.array(z.number()).length(FACE_VECTOR_LENGTH), {
  decode: (text) => [...new Float32Array(z.util.base64ToUint8Array(text).buffer)],
  encode: (vector) => z.util.uint8ArrayToBase64(new Uint8Array(new Float32Array(vector).buffer)),
});
