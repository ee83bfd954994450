import { defineTexts } from '../define-texts';

export const sites = defineTexts({}, {});
