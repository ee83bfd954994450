import { defineTexts } from '../define-texts';

export const table = defineTexts(
  {
    count_one: '1 row',
    count_other: '{{count, number}} rows',
    select: 'Select {{name}}',
    selectAll: 'Select all',
    selection: 'Selection',
    startSelecting: 'Select',
    stopSelecting: 'Stop selecting',
    selected_zero: 'None selected',
    selected_one: '1 selected',
    selected_other: '{{count, number}} selected',
    clearSelection: 'Clear selection',
    total: 'Total',
    export: {
      action: 'Export',
      text: 'The file has every row that matches the filters, in the order shown.',
      xlsx: 'Excel (.xlsx)',
      csv: 'CSV',
    },
  },
  {
    count_one: '1 linha',
    count_other: '{{count, number}} linhas',
    select: 'Selecionar {{name}}',
    selectAll: 'Selecionar todos',
    selection: 'Seleção',
    startSelecting: 'Selecionar',
    stopSelecting: 'Sair da seleção',
    selected_zero: 'Nenhum selecionado',
    selected_one: '1 selecionado',
    selected_other: '{{count, number}} selecionados',
    clearSelection: 'Limpar seleção',
    total: 'Total',
    export: {
      action: 'Exportar',
      text: 'O arquivo traz todas as linhas que atendem aos filtros, na ordem exibida.',
      xlsx: 'Excel (.xlsx)',
      csv: 'CSV',
    },
  },
);
