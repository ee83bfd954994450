import { addDays, formatDate } from '@batente/domain';
import type { OcrEngine } from '@batente/engines';
import { useScene } from '../scene';

function sampleText(): string {
  const issuedOn = addDays(new Date().toISOString().slice(0, 10), -10);
  return [
    'ATESTADO DE SAÚDE OCUPACIONAL',
    'Nº 48213907',
    `Data de emissão: ${formatDate(issuedOn)}`,
    `Validade: ${formatDate(addDays(issuedOn, 365))}`,
  ].join('\n');
}

const read = async (): Promise<string> => useScene.getState().ocrText ?? sampleText();

export const ocrEngine: OcrEngine = { read, readPdf: read };
