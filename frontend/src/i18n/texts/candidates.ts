import { defineTexts } from '../define-texts';

export const candidates = defineTexts({}, {});
