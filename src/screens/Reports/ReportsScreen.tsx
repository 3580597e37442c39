import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import reportsIllustration from '../../../assets/illustrations/reports.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCanManagePeople,
  selectTeamConsumers,
} from '../../redux/selectors/session';
import { PersonChips } from './PersonChips';
import { PersonReport } from './PersonReport';
import { ReportScrollView } from './ReportScrollView';
import { ShareSheet } from './ShareSheet';
import { TeamReport } from './TeamReport';

const DEFAULT_WEEK_COUNT = 8;
const RANGE_OPTIONS = [4, 8, 26, 52].map(value => ({
  value,
  label: `Last ${value} weeks`,
}));

export function ReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const canAddPeople = useAppSelector(selectCanManagePeople);
  const consumers = useAppSelector(selectTeamConsumers);
  const [selectedId, setSelectedId] = useState<string>();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [openSheet, setOpenSheet] = useState<'range' | 'share' | null>(null);
  const consumer =
    consumers.length === 1
      ? consumers[0]
      : consumers.find(({ id }) => id === selectedId);

  if (consumers.length === 0) {
    return (
      <Screen width="wide" header={<ScreenHeader title="Reports" />}>
        <EmptyState
          illustration={reportsIllustration}
          title="No reports yet"
          message="Once someone has a list, their progress shows here week by week."
          action={
            canAddPeople
              ? {
                  label: 'Add person',
                  icon: Plus,
                  onPress: () => navigation.navigate('AddPerson'),
                }
              : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      width="wide"
      scrolling="custom"
      header={
        <ScreenHeader
          overline={`Last ${weekCount} weeks`}
          title="Reports"
          toolbar={
            consumers.length > 1 && (
              <PersonChips
                consumers={consumers}
                selectedId={consumer?.id}
                onSelect={setSelectedId}
              />
            )
          }
        >
          <IconButton
            icon={CalendarRange}
            label="Choose the weeks"
            onPress={() => setOpenSheet('range')}
          />
          <IconButton
            icon={Share}
            label="Share the report"
            onPress={() => setOpenSheet('share')}
          />
        </ScreenHeader>
      }
    >
      <ReportScrollView key={consumer?.id}>
        {consumer ? (
          <PersonReport consumer={consumer} weekCount={weekCount} />
        ) : (
          <TeamReport weekCount={weekCount} onSelect={setSelectedId} />
        )}
      </ReportScrollView>
      {openSheet === 'range' && (
        <OptionSheet
          title="How far back?"
          options={RANGE_OPTIONS}
          value={weekCount}
          onChange={setWeekCount}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'share' && (
        <ShareSheet
          consumer={consumer}
          weekCount={weekCount}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
