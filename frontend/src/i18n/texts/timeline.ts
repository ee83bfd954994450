import { defineTexts } from '../define-texts';

export const timeline = defineTexts({}, {});
