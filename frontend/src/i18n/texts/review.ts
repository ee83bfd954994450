import { defineTexts } from '../define-texts';

export const review = defineTexts({}, {});
