import { FlashList } from '@shopify/flash-list';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { Thumbnail } from '../../components/Thumbnail';
import { useNeighbourhood } from '../../lib/hooks/useCatalog';
import { joinLabels, translate } from '../../lib/i18n';
import { spacing } from '../../lib/theme';
import { useNeighbourhoodOptions } from '../map/useNeighbourhoodOptions';

interface HomeNeighbourhoodProps {
  neighbourhoodId: string | null;
  onChange: (neighbourhoodId: string | null) => void;
}

function HomeOptions({ neighbourhoodId, onChange }: HomeNeighbourhoodProps): ReactNode {
  const options = useNeighbourhoodOptions();
  return (
    <FlashList
      data={options}
      keyExtractor={({ id }) => id ?? ''}
      renderItem={({ item: { id, name, photoUrl }, index }) => (
        <ListGroupItem index={index} itemCount={options.length}>
          <OptionRow
            leading={<Thumbnail url={photoUrl} />}
            title={id === null ? translate('profile.edit.noHome') : name}
            isSelected={id === neighbourhoodId}
            onPress={() => onChange(id)}
          />
        </ListGroupItem>
      )}
      contentContainerStyle={styles.list}
    />
  );
}

export function HomeNeighbourhoodField({
  neighbourhoodId,
  onChange,
}: HomeNeighbourhoodProps): ReactNode {
  const selectedName = useNeighbourhood(neighbourhoodId)?.name ?? translate('profile.edit.noHome');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = translate('profile.edit.home');

  function selectNeighbourhood(selectedId: string | null): void {
    setIsSheetOpen(false);
    onChange(selectedId);
  }

  return (
    <FormField isOptional label={label} hint={translate('profile.edit.homeHint')}>
      <Card>
        <ListRow
          icon={House}
          title={selectedName}
          accessibilityLabel={joinLabels([label, selectedName])}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <Sheet title={label} layout="fill" onClose={() => setIsSheetOpen(false)}>
          <HomeOptions neighbourhoodId={neighbourhoodId} onChange={selectNeighbourhood} />
        </Sheet>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
});
