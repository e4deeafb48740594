import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StateView } from '../../components/StateView';
import LIMITS from '../../config/accountLimits.generated.json';
import { useAppSelector } from '../../store/hooks';
import { selectSessionEndReason, selectSessionStatus } from '../../store/session/slice';

/** Replaces Profile Setup and Welcome on a phone that refused a child. */
export function AgeRefusedScreen(): ReactElement {
  const navigation = useNavigation();
  const isDeletionPending = useAppSelector(selectSessionStatus) === 'signedIn';
  const isDeleted = useAppSelector(selectSessionEndReason) === 'deleted';
  return (
    <ScrollScreen>
      <StateView
        icon={Heart}
        title={`Aglow is for ages ${LIMITS.minAge} and up`}
        message="You're great just as you are. We can't set up a new account on this phone for now."
      >
        {isDeleted && <Notice tone="success" message="We've deleted the account and its email." />}
        {isDeletionPending ? (
          <Notice message="We'll delete the account and its email as soon as we can connect." />
        ) : (
          <Button
            variant="secondary"
            label="Sign in to an existing account"
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        )}
      </StateView>
    </ScrollScreen>
  );
}
