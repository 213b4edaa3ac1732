import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';
import { useAsyncAction } from '../lib/hooks/useAsyncAction';
import { useServices } from '../lib/hooks/useRuntime';
import { translate } from '../lib/i18n';

interface ShareButtonProps extends Pick<IconButtonProps, 'variant'> {
  lines: string[];
}

export function ShareButton({ lines, variant }: ShareButtonProps): ReactNode {
  const { system } = useServices();
  const share = useAsyncAction(() => system.shareText(lines.join('\n')));
  return (
    <IconButton
      icon={Share}
      variant={variant}
      accessibilityLabel={translate('common.share')}
      onPress={share.run}
    />
  );
}
