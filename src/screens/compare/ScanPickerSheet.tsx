import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { SCAN_COLUMN_COUNT, ScanTile } from '../../containers/ScanTile';
import type { ScanSummary } from '../../types/api';

interface ScanPickerSheetProps {
  scans: ScanSummary[];
  selectedId: string;
  onPick(scanId: string): void;
  onClose(): void;
}

export function ScanPickerSheet({
  scans,
  selectedId,
  onPick,
  onClose,
}: ScanPickerSheetProps): ReactElement {
  return (
    <Sheet isVisible isScrollable={false} title="Choose a scan" onClose={onClose}>
      <FlatList
        data={scans}
        extraData={selectedId}
        numColumns={SCAN_COLUMN_COUNT}
        initialNumToRender={6}
        windowSize={3}
        renderItem={({ item }) => (
          <ScanTile scan={item} isSelected={item.id === selectedId} onPress={onPick} />
        )}
      />
    </Sheet>
  );
}
