import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow, type ListRowContent } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';

interface SettingsRowProps extends ListRowContent {
  /** Whether the row leaves the app. */
  isExternal?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function SettingsRow({
  tone = 'neutral',
  isExternal = false,
  isLoading = false,
  onPress,
  ...content
}: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...content}
      tone={tone}
      role={isExternal ? 'link' : 'button'}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon source={isExternal ? ExternalLink : ChevronRight} size={18} color="textCaption" />
      )}
    </ListRow>
  );
}
