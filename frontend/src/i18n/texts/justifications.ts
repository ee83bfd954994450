import { defineTexts } from '../define-texts';

export const justifications = defineTexts({}, {});
