import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Thumbnail } from '../../../components/Thumbnail';
import { joinDetails, translate } from '../../../lib/i18n';
import { spacing } from '../../../lib/theme';
import { ItemList } from '../ItemList';
import { searchSummaries, type ItemSummary } from '../itemSummaries';

interface ItemSearchProps {
  searchPlaceholder: string;
  summaries: ItemSummary[];
  onSelect: (id: string) => void;
}

function ItemSearch({ searchPlaceholder, summaries, onSelect }: ItemSearchProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const results = searchSummaries(summaries, searchText);
  return (
    <>
      <SearchField
        placeholder={searchPlaceholder}
        query={searchText}
        onChangeQuery={setSearchText}
        style={styles.searchField}
      />
      {results.length === 0 && (
        <AppText color="textSecondary" align="center">
          {translate('editor.noMatches.title')}
        </AppText>
      )}
      <ItemList summaries={results} filterKey={searchText} onSelect={onSelect} />
    </>
  );
}

interface ItemPickerProps extends ItemSearchProps {
  title: string;
  icon: LucideIcon;
  selectedId: string | null;
}

/** A row that shows the selected item, and opens a search of the items that are not archived. */
export function ItemPicker({
  title,
  icon,
  selectedId,
  searchPlaceholder,
  summaries,
  onSelect,
}: ItemPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedSummary = summaries.find(({ id }) => id === selectedId);

  function selectItem(id: string): void {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <>
      {selectedSummary ? (
        <ListRow
          leading={<Thumbnail url={selectedSummary.photoUrl} />}
          title={selectedSummary.title}
          subtitle={joinDetails([
            selectedSummary.subtitle,
            translate(`editor.status.${selectedSummary.status}`),
          ])}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <ListRow icon={icon} title={title} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <Sheet title={title} layout="fill" onClose={() => setIsOpen(false)}>
          <ItemSearch
            searchPlaceholder={searchPlaceholder}
            summaries={summaries.filter(({ status }) => status !== 'archived')}
            onSelect={selectItem}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screen, marginBottom: spacing.lg },
});
