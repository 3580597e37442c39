import { useMutation } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { type ReactNode, useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ApiSchemas } from '../../domain/types';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { LoadingState } from '../LoadingState/LoadingState';

const EXPORT_TIMEOUT_MS = 120_000;

type FetchFile = (options: {
  signal: AbortSignal;
  timeoutMs: number;
}) => Promise<ApiSchemas['ExportedFile']>;

interface ExportSheetProps {
  title: string;
  message: string;
  formats: (Pick<ListRowProps, 'icon' | 'title' | 'description'> & {
    fetchFile: FetchFile;
  })[];
  onClose(): void;
}

/** Downloads a file that the server makes and opens the share dialog. Closing cancels the download. */
export function ExportSheet({
  title,
  message,
  formats,
  onClose,
}: ExportSheetProps): ReactNode {
  const { sharing } = useServices().adapters;
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const {
    mutate: shareExport,
    isPending,
    error,
  } = useMutation({
    async mutationFn(fetchFile: FetchFile) {
      controllerRef.current = new AbortController();
      const file = await fetchFile({
        signal: controllerRef.current.signal,
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await sharing.shareFile({
        fileName: file.file_name,
        mimeType: file.mime_type,
        source: { bytes: new Uint8Array(toByteArray(file.content_base64)) },
      });
    },
    onSuccess: () => onClose(),
  });

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText color="mutedText">{message}</AppText>
      <ErrorBanner error={error} />
      {isPending ? (
        <LoadingState label="Making the file…" />
      ) : (
        formats.map(({ fetchFile, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={() => shareExport(fetchFile)}
          />
        ))
      )}
    </BottomSheet>
  );
}
