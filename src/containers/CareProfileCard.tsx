import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { InfoCard } from '../components/InfoCard';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useLoadedData } from '../hooks/useLoadedData';
import { dismissCarePrompt, readCarePromptDismissal } from '../store/carePrompt/thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/slice';
import { hasOpenCareQuestions } from '../utils/careProfile';

/** Asks for the care profile until the member answers or dismisses it. */
export function CareProfileCard(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const { data: isDismissed = true, reload } = useLoadedData(
    useCallback(() => dispatch(readCarePromptDismissal()), [dispatch]),
  );
  const dismiss = useAsyncAction(() => dispatch(dismissCarePrompt()).then(reload));

  if (isDismissed || !user || !hasOpenCareQuestions(user)) {
    return null;
  }
  return (
    <InfoCard
      icon={HeartPulse}
      title="Make this plan yours"
      message={
        user.isMinor
          ? 'A few quick questions fit it to your skin.'
          : 'A few quick questions fit it to your skin. Any retinol waits until you answer.'
      }
      accessory={<IconButton icon={X} variant="plain" label="Not now" onPress={dismiss.run} />}
    >
      <Button
        variant="secondary"
        label="Tell us about your skin"
        onPress={() => navigation.navigate('CareProfile')}
      />
    </InfoCard>
  );
}
