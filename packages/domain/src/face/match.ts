export const FACE_VECTOR_LENGTH = 128;
export const MATCH_THRESHOLD = 0.8;

// Puts the threshold at a distance of 0.44. Plain cosine similarity at 0.80 would accept most strangers.
const DISTANCE_OF_SCORE_ZERO = 2.2;
// Looser than a match, since one of a prompt's frames has closed eyes and another may be blurred.
const DISTANCE_OF_A_SWAP = 0.5;

export type FaceVector = number[];

const distanceBetween = (a: FaceVector, b: FaceVector): number =>
  Math.hypot(
    ...Array.from({ length: FACE_VECTOR_LENGTH }, (_, index) => (a[index] ?? NaN) - (b[index] ?? NaN)),
  );

export function matchScore(template: FaceVector, probe: FaceVector): number {
  return Math.max(0, 1 - distanceBetween(template, probe) / DISTANCE_OF_SCORE_ZERO) || 0;
}

/** Whether the face that began a prompt is the one in each of its later frames. */
export function showOnePerson([first, ...later]: (FaceVector | null)[]): boolean {
  return !!first && later.every((vector) => vector && distanceBetween(first, vector) <= DISTANCE_OF_A_SWAP);
}

/** The mean of the enrolment photos' vectors, or null unless they all show the same face. */
export function templateFrom(vectors: FaceVector[]): FaceVector | null {
  const sameFace = vectors.every((a) => vectors.every((b) => matchScore(a, b) >= MATCH_THRESHOLD));
  if (!sameFace || vectors.length === 0) return null;
  return Array.from(
    { length: FACE_VECTOR_LENGTH },
    (_, index) => vectors.reduce((sum, vector) => sum + (vector[index] ?? 0), 0) / vectors.length,
  );
}
