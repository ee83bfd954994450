import { defineTexts } from '../define-texts';

export const uploads = defineTexts({}, {});
