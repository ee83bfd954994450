import { defineTexts } from '../define-texts';

export const checklists = defineTexts({}, {});
