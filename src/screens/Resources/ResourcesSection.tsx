import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import resourcesIllustration from '../../../assets/illustrations/resources.png';
import searchIllustration from '../../../assets/illustrations/search.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { SearchField } from '../../components/SearchField/SearchField';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { ResourceCard } from './ResourceCard';
import { useStyles } from './Resources.styles';
import { searchResources, selectTeamResources } from './resourceSearch';
import { ResourceSheet } from './ResourceSheet';

const MIN_CARD_WIDTH = 340;

export function ResourcesSection({ header }: { header: ReactNode }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const canEdit = useAppSelector(selectCanEdit);
  const resources = useAppSelector(selectTeamResources);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedResource = resources.find(({ id }) => id === selectedId);
  const addAction = {
    icon: Plus,
    label: 'Add a resource',
    onPress(): void {
      setQuery('');
      navigation.navigate('ResourceEditor');
    },
  };

  function renderEmptyState(): ReactElement {
    return resources.length > 0 ? (
      <EmptyState
        illustration={searchIllustration}
        title="No resources match"
        action={{ label: 'Show all', onPress: () => setQuery('') }}
      />
    ) : (
      <EmptyState
        illustration={resourcesIllustration}
        title="No resources yet"
        message="Share a doctor's number or a care plan with the whole team."
        action={canEdit ? addAction : undefined}
      />
    );
  }

  return (
    <Screen header={header} scrolling="custom" width="wide">
      <ScreenList
        data={searchResources(resources, query)}
        keyExtractor={resource => resource.id}
        minColumnWidth={MIN_CARD_WIDTH}
        renderItem={({ item }) => (
          <ResourceCard
            resource={item}
            onOpenOptions={() => setSelectedId(item.id)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SyncBanner />
            {resources.length > 0 && (
              <View style={styles.toolbar}>
                <View style={styles.search}>
                  <SearchField
                    label="Search"
                    value={query}
                    onChangeText={setQuery}
                  />
                </View>
                {canEdit && <IconButton variant="primary" {...addAction} />}
              </View>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
      />
      {selectedResource && (
        <ResourceSheet
          resource={selectedResource}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
