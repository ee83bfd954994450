import { defineTexts } from '../define-texts';

export const holidays = defineTexts({}, {});
