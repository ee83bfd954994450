import { FACE_VECTOR_LENGTH, type FaceVector } from '@batente/domain';

// The facts that the stand-ins, the demo company and the tests agree on.

export const FOUNDER_EMAIL = 'founder@batente.test';

export const TEST_LOGINS = [
  { role: 'Employee', email: 'ana.souza@batente.test' },
  { role: 'HR manager', email: 'helena.prado@batente.test' },
  { role: 'Candidate', email: 'caio.nogueira@batente.test' },
  { role: 'Supervisor', email: 'renata.vasconcelos@batente.test' },
  { role: 'HR with no company', email: FOUNDER_EMAIL },
];

export const SITE_CENTRE = { lat: -23.5614, lng: -46.6559 };
export const ON_SITE = { lat: -23.5617, lng: -46.6556, accuracyM: 12 };
export const TWO_KM_AWAY = { lat: -23.5794, lng: -46.6559, accuracyM: 12 };

export const faceOf = (seed: number): FaceVector =>
  Array.from({ length: FACE_VECTOR_LENGTH }, (_, index) => Math.sin(seed * (index + 1)) / 6);

export const STAND_IN_ENGINE = 'stand-in face engine';
export const EMPLOYEE_FACE = faceOf(1);
export const STRANGER_FACE = faceOf(2);
/** The employee on another day, which scores about 0.9. */
export const EMPLOYEE_AT_CAMERA = faceOf(3).map((noise, index) => (EMPLOYEE_FACE[index] ?? 0) + 0.22 * noise);
