import {
  ApiError,
  type ExportKind,
  type ExportQuery,
  type ExportSummary,
  type ImportJob,
  type ImportSummary,
  isImportWorking,
  MAX_LEGAL_FILE_BYTES,
  type Page,
} from '@batente/domain';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAppRuntime, usePersonRuntime } from '../runtime/contexts';
import {
  type List,
  type Loadable,
  type Mutation,
  type Query,
  useApiList,
  useApiMutation,
  useApiQuery,
} from './api';
import { type Download, useDownload } from './download';

const POLL_MS = 1000;
const EXPORT_ROUTES = {
  afd: 'exportAfd',
  afdt: 'exportAfdt',
  acjef: 'exportAcjef',
  aej: 'exportAej',
  inspection: 'exportInspection',
} as const;
export type ExportChoice = keyof typeof EXPORT_ROUTES;

/** The server counts a long period month by month, and this adds the months up. */
export function useExportSummary(kind: ExportKind, query: ExportQuery): Loadable<ExportSummary> {
  const { api } = usePersonRuntime();
  return useQuery({
    queryKey: ['summarizeExport', kind, query],
    async queryFn({ signal }) {
      const total: ExportSummary = { punches: 0, incompleteCount: 0, incompleteDays: [] };
      for (let cursor: string | null = query.from; cursor;) {
        const page: Page<ExportSummary> = await api.summarizeExport(
          { query: { kind, ...query, cursor } },
          { signal },
        );
        for (const month of page.items) {
          total.punches += month.punches;
          total.lacksCpfs ||= month.lacksCpfs;
          total.incompleteCount += month.incompleteCount;
          total.incompleteDays.push(...month.incompleteDays);
        }
        cursor = page.nextCursor;
      }
      return total;
    },
  });
}

export const useExportFile = (kind: ExportChoice): Download<(typeof EXPORT_ROUTES)[ExportChoice]> =>
  useDownload(EXPORT_ROUTES[kind]);

export const useRecord671 = (id: string): Query<'getRecord671'> =>
  useApiQuery('getRecord671', { params: { id } });
export const useStartRecord671 = (): Mutation<'startRecord671'> => useApiMutation('startRecord671');

interface Sending {
  fileName: string;
  fraction: number;
}

/** Lets the person pick a file, and sends it. Resolves to null if they pick none. */
export function usePreviewImport(): UseMutationResult<ImportJob | null, Error, void> & {
  sending: Sending | null;
} {
  const { files } = useAppRuntime().services;
  const upload = useApiMutation('previewImport', { refreshes: ['listImports'], silent: true });
  const [sending, setSending] = useState<Sending | null>(null);
  const mutation = useMutation({
    async mutationFn() {
      const file = await files.pick('anyFile');
      if (!file) return null;
      if (file.size > MAX_LEGAL_FILE_BYTES) throw new ApiError('import_file_too_large');
      const onProgress = (fraction: number): void => setSending({ fileName: file.name, fraction });
      onProgress(0);
      return upload.mutateAsync({ body: file, onProgress });
    },
  });
  return { ...mutation, sending: upload.isPending ? sending : null };
}

export function useImports(): List<ImportSummary> {
  const [polling, setPolling] = useState(false);
  const list = useApiList('listImports', { query: {} }, { refetchInterval: polling && POLL_MS });
  const working = list.data?.some(isImportWorking) ?? false;
  if (working !== polling) setPolling(working);
  useRefreshOnceDone(working);
  return list;
}

export function useImport(id: string): Query<'getImport'> {
  const [polling, setPolling] = useState(false);
  const query = useApiQuery('getImport', { params: { id } }, { refetchInterval: polling && POLL_MS });
  const working = query.data !== undefined && isImportWorking(query.data);
  if (working !== polling) setPolling(working);
  useRefreshOnceDone(working);
  return query;
}

/** A long commit ends after its request was answered, and outdates whatever was read meanwhile. */
function useRefreshOnceDone(working: boolean): void {
  const { queries } = usePersonRuntime();
  useEffect(() => (working ? () => void queries.invalidateQueries() : undefined), [working, queries]);
}

export const useCommitImport = (): Mutation<'commitImport'> => useApiMutation('commitImport');
