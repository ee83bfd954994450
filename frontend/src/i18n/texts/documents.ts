import { defineTexts } from '../define-texts';

export const documents = defineTexts({}, {});
