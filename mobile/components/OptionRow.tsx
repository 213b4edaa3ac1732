import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a list, with a tick when it is selected. */
export function OptionRow(props: OptionRowProps): ReactNode {
  return (
    <ListRow {...props} trailing={props.isSelected ? <Icon icon={Check} color="accent" /> : null} />
  );
}
