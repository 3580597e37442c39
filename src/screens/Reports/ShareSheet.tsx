import FileText from 'lucide-react-native/icons/file-text';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { ExportSheet } from '../../components/ExportSheet/ExportSheet';
import { useServices } from '../../context/ServicesContext';
import { useTeam } from '../../context/TeamContext';
import type { Consumer } from '../../domain/types';

interface ShareSheetProps {
  /** undefined shares everyone's report. */
  consumer: Consumer | undefined;
  weekCount: number;
  onClose(): void;
}

export function ShareSheet({
  consumer,
  weekCount,
  onClose,
}: ShareSheetProps): ReactNode {
  const { api } = useServices();
  const query = {
    team_id: useTeam().id,
    consumer_id: consumer?.id,
    week_count: weekCount,
  };
  return (
    <ExportSheet
      title={`Share ${consumer?.display_name ?? 'everyone'}'s report`}
      message={`It covers the last ${weekCount} weeks.`}
      onClose={onClose}
      formats={[
        {
          icon: FileText,
          title: 'PDF',
          description: `One page${consumer ? '' : ' for each person'} with the charts and the table`,
          fetchFile: options =>
            api.sendRequest('get', '/reports/pdf', { query, ...options }),
        },
        {
          icon: Sheet,
          title: 'Spreadsheet (CSV)',
          description: "Each week's figures and the counts behind them",
          fetchFile: options =>
            api.sendRequest('get', '/reports/csv', { query, ...options }),
        },
      ]}
    />
  );
}
