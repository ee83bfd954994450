import { defineTexts } from '../define-texts';

export const qr = defineTexts({}, {});
