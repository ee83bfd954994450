export const FACE_VECTOR_LENGTH = 128;
export const MATCH_THRESHOLD = 0.8;

// Puts the threshold at a distance of 0.44. Plain cosine similarity at 0.80 would accept most strangers.
const DISTANCE_OF_SCORE_ZERO = 2.2;

export type FaceVector = number[];

export function matchScore(template: FaceVector, probe: FaceVector): number {
  const distance = Math.hypot(...template.map((value, index) => value - (probe[index] ?? Infinity)));
  return Math.max(0, 1 - distance / DISTANCE_OF_SCORE_ZERO) || 0;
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
