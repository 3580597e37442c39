import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';
import { formatTime, formatTimeZone } from '../../domain/formatting';
import { normalizeSearchText } from '../../domain/searchText';
import { useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Card } from '../Card/Card';
import { Field } from '../Field/Field';
import { ListRow } from '../ListRow/ListRow';
import { SearchField } from '../SearchField/SearchField';
import { SelectableRow } from '../SelectableRow/SelectableRow';

const MAX_RESULT_COUNT = 12;

function searchTimeZones(query: string): typeof rawTimeZones {
  const text = normalizeSearchText(query);
  return rawTimeZones
    .filter(zone =>
      text
        ? normalizeSearchText(
            `${zone.rawFormat} ${zone.countryName} ${zone.group.map(formatTimeZone)}`,
          ).includes(text)
        : zone.countryCode === 'US',
    )
    .slice(0, MAX_RESULT_COUNT);
}

export function TimeZoneField({
  value,
  onChange,
}: {
  value: string;
  onChange(timeZone: string): void;
}): ReactNode {
  // null while the sheet is closed.
  const [query, setQuery] = useState<string | null>(null);
  const localTime = useAppSelector(
    state => selectLocalDateTime(state, value).time,
  );
  const results = query === null ? [] : searchTimeZones(query);

  function selectTimeZone(timeZone: string): void {
    setQuery(null);
    onChange(timeZone);
  }

  return (
    <Field label="Time zone">
      <Card>
        <ListRow
          icon={Globe}
          title={formatTimeZone(value)}
          description={`It's ${formatTime(localTime)} there now`}
          onPress={() => setQuery('')}
        />
      </Card>
      {query !== null && (
        <BottomSheet title="Time zone" onClose={() => setQuery(null)}>
          <SearchField
            label="City or country"
            value={query}
            onChangeText={setQuery}
          />
          {results.map(zone => (
            <SelectableRow
              key={zone.name}
              role="radio"
              title={formatTimeZone(zone.name)}
              description={`${zone.alternativeName} · ${zone.countryName}`}
              isSelected={zone.name === value}
              onPress={() => selectTimeZone(zone.name)}
            />
          ))}
          {results.length === 0 && (
            <AppText color="mutedText">
              No match. Try the country, or a large city nearby.
            </AppText>
          )}
        </BottomSheet>
      )}
    </Field>
  );
}
