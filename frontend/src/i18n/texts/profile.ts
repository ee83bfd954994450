import { defineTexts } from '../define-texts';

export const profile = defineTexts({ title: 'My Profile' }, { title: 'Meu perfil' });
