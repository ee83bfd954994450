import { typedCode } from '../api/typed-code.ts';

export const PAIRING_MINUTES = 10;

// Ten characters make 49 bits, too many to guess before a code expires.
export const { create: newPairingCode, field: pairingCode } = typedCode(2, 5, 'pairing_code_length');
