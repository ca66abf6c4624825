import { useEffect } from 'react';
import { useRemote } from '../../contexts/backend';
import { useServices } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import type { Content } from '../../model/content';
import { fileName, MEDIA_TYPES, type ExportOptions } from '../../model/exports';
import { OFFLINE, Refusal } from '../../model/Refusal';
import { snapshotOf } from '../../model/snapshot';
import type { Backend } from '../../services/backend';
import { inTime } from '../../services/inTime';

const DOWNLOAD_MS = 90_000;
const NOT_FETCHED = "The file was made, but it couldn't be downloaded.";

export interface Order {
  id: string;
  content: Content;
  options: ExportOptions;
}

/** Has a file made, and keeps it on the device until the order changes or its screen closes. */
export function useExport(order: Order) {
  const { files, online } = useServices();
  const shelf = useShelf();

  async function make({ call }: Backend) {
    const { id, content, options } = order;
    if (!shelf.summaries.get()?.some(one => one.id === id && one.uploaded)) {
      await shelf.sync();
    }
    const snapshot = snapshotOf(content);
    const made = await call('exportDashboard', { id, snapshot, options });
    const name = fileName(content.title, options.kind);
    const file = await inTime(
      files.download(made.url, name, MEDIA_TYPES[options.kind]),
      DOWNLOAD_MS,
    ).catch(() => {
      throw new Refusal(online.get() ? NOT_FETCHED : OFFLINE);
    });
    return { file, missing: made.missing };
  }

  const query = useRemote(['export', order], make, {
    staleTime: Infinity,
    gcTime: 0,
  });
  const file = query.data?.file;
  useEffect(() => file?.release, [file]);
  return query;
}
