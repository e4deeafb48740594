import Wrench from 'lucide-react-native/icons/wrench';
import { useCallback, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useLoadedData } from '../../hooks/useLoadedData';
import { getErrorReport } from '../../store/errorLog/thunks';
import { useAppDispatch } from '../../store/hooks';
import { SettingsRow } from './SettingsRow';

function ErrorReport(): ReactElement {
  const dispatch = useAppDispatch();
  const { fileSharing } = useDevice();
  const {
    data: report,
    error,
    reload,
  } = useLoadedData(useCallback(() => dispatch(getErrorReport()), [dispatch]));
  const sharing = useAsyncAction(fileSharing.shareText);

  if (error) {
    return (
      <>
        <AppText color="textSecondary">We couldn't open the log.</AppText>
        <Button label="Try again" onPress={reload} />
      </>
    );
  }
  if (report === undefined) {
    return <Spinner />;
  }
  if (report === null) {
    return <AppText color="textSecondary">Nothing has gone wrong on this phone.</AppText>;
  }
  return (
    <>
      <AppText color="textSecondary">
        It holds no photos, messages or details about you, and leaves your phone only if you share
        it.
      </AppText>
      <Button
        label={sharing.error ? 'Try sharing again' : 'Share the log'}
        onPress={() => sharing.run(report)}
      />
      <Card>
        <AppText variant="caption" color="textSecondary">
          {report}
        </AppText>
      </Card>
    </>
  );
}

export function ErrorLogRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        label="Problem log"
        description="Share it with support if something goes wrong"
        icon={Wrench}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Problem log" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <ErrorReport />
      </Sheet>
    </>
  );
}
