import { defineTexts } from '../define-texts';

export const legalFiles = defineTexts({}, {});
