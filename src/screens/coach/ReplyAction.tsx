import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import type { ChatMessage } from '../../types/api';
import { findNamedShape } from '../../utils/styleCatalogue';
import { RoutineCard } from './RoutineCard';

interface ReplyActionProps {
  action: ChatMessage['actions'][number];
  reply: ChatMessage;
  isNewest: boolean;
}

export function ReplyAction({ action, reply, isNewest }: ReplyActionProps): ReactElement | null {
  const { navigate } = useNavigation();
  switch (action) {
    case 'update_plan':
      return <Button label="Update my plan" onPress={() => navigate('CareProfile')} />;
    case 'open_shelf':
      return <Button label="Open my shelf" variant="secondary" onPress={() => navigate('Shelf')} />;
    case 'open_styles':
      return (
        <Button
          label="See the styles"
          variant="secondary"
          onPress={() => navigate('StyleGuide', { shape: findNamedShape(reply.text) })}
        />
      );
    case 'morning_routine':
      return isNewest ? <RoutineCard slot="morning" askedAt={reply.createdAt} /> : null;
    case 'night_routine':
      return isNewest ? <RoutineCard slot="night" askedAt={reply.createdAt} /> : null;
    default:
      // A newer server can send an action that this version lacks.
      return null;
  }
}
