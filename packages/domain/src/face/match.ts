export const FACE_VECTOR_LENGTH = 128;
export const MATCH_THRESHOLD = 0.8;
/** Two people's templates that score this much are probably of one face. It is a cosine of 0.976. */
export const LOOKALIKE_SCORE = 0.9;

// Puts the threshold at a cosine of 0.952. The vectors of any two faces have a cosine of about 0.84.
const COSINE_OF_SCORE_ZERO = 0.76;
// Looser than a match, since a prompt's frames are turned, have closed eyes or are blurred.
const SAME_PERSON_COSINE = 0.92;

export type FaceVector = number[];

/** The frontal faces of one prompt: before the turns, after the first, and after the blink. */
export type FrontalFaces = [FaceVector, FaceVector, FaceVector];

/** NaN if either vector is broken, which then fails every comparison. */
function cosineBetween(a: FaceVector, b: FaceVector): number {
  let [product, squareOfA, squareOfB] = [0, 0, 0];
  for (let index = 0; index < FACE_VECTOR_LENGTH; index++) {
    const x = a[index] ?? NaN;
    const y = b[index] ?? NaN;
    product += x * y;
    squareOfA += x * x;
    squareOfB += y * y;
  }
  return Math.min(1, product / Math.sqrt(squareOfA * squareOfB));
}

export function matchScore(template: FaceVector, probe: FaceVector): number {
  return Math.max(0, 1 - (1 - cosineBetween(template, probe)) / (1 - COSINE_OF_SCORE_ZERO)) || 0;
}

/** A punch's score. The face before the prompt and the face after it must both be the person's. */
export function judgeMatch(
  template: FaceVector,
  [before, , after]: FrontalFaces,
): { score: number; matched: boolean } {
  const score = Math.min(matchScore(template, before), matchScore(template, after));
  return { score, matched: score >= MATCH_THRESHOLD };
}

/** Whether the face that began a prompt is the one in each of its later frames. */
export function showOnePerson([first, ...later]: (FaceVector | null)[]): boolean {
  return !!first && later.every((vector) => vector && cosineBetween(first, vector) >= SAME_PERSON_COSINE);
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
