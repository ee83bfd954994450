import { defineTexts } from '../define-texts';

export const groups = defineTexts(
  {
    everyone: 'The whole company',
    site: 'Site: {{name}}',
    team: 'Team: {{name}}',
    searchByName: 'Search by name',
    addPerson: 'Add a person',
    addGroup: 'Add a group',
    remove: 'Remove {{name}}',
    more: 'and {{count, number}} more',
  },
  {
    everyone: 'Toda a empresa',
    site: 'Local: {{name}}',
    team: 'Equipe: {{name}}',
    searchByName: 'Buscar por nome',
    addPerson: 'Incluir pessoa',
    addGroup: 'Incluir grupo',
    remove: 'Remover {{name}}',
    more: 'e mais {{count, number}}',
  },
);
