import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import { type ReactNode, useState } from 'react';
import { ExportSheet } from '../../components/ExportSheet/ExportSheet';
import { IconButton } from '../../components/IconButton/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../redux/hooks';
import { selectRow } from '../../redux/selectors/rows';
import { formatDateRange } from './DateRangeSheet';
import type { HistoryFilter } from './historyEntries';

export function ShareButton({
  filter,
  today,
}: {
  filter: HistoryFilter;
  today: string;
}): ReactNode {
  const { api } = useServices();
  const consumer = useAppSelector(state =>
    selectRow(state, 'consumers', filter.consumer_id),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        label="Share the history"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExportSheet
          title={`Share ${consumer?.display_name ?? 'everyone'}'s history`}
          message={formatDateRange(filter, today)}
          onClose={() => setIsSheetOpen(false)}
          formats={[
            {
              icon: Sheet,
              title: 'Spreadsheet (CSV)',
              description: 'Each Done with its time and prompts',
              fetchFile: options =>
                api.sendRequest('get', '/history/csv', {
                  query: filter,
                  ...options,
                }),
            },
          ]}
        />
      )}
    </>
  );
}
