import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { OwnershipStep } from '../../containers/OwnershipStep';
import { unprovenIdentityChanged, type ProviderName } from '../../store/accounts/slice';
import { claimProviderAddress } from '../../store/accounts/thunks';
import { useAppDispatch } from '../../store/hooks';

export function ProviderOwnership({ provider }: { provider: ProviderName }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ScrollScreen header={<StackHeader onBack={() => dispatch(unprovenIdentityChanged(null))} />}>
      <OwnershipStep
        initialMethod="password"
        onClaim={(claim) => dispatch(claimProviderAddress(claim))}
      >
        {provider === 'apple' && (
          <AppText variant="caption" color="textCaption" align="center">
            Apple will ask you to confirm once more.
          </AppText>
        )}
      </OwnershipStep>
    </ScrollScreen>
  );
}
