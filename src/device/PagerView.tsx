import { useImperativeHandle, useRef, type ReactElement } from 'react';
import NativePagerView from 'react-native-pager-view';

import type { PagerViewProps } from './types';

export function PagerView({ ref, onPageChange, style, children }: PagerViewProps): ReactElement {
  const pager = useRef<NativePagerView>(null);
  useImperativeHandle(ref, () => ({ setPage: (index) => pager.current?.setPage(index) }), []);
  return (
    <NativePagerView
      ref={pager}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
      style={style}
    >
      {children}
    </NativePagerView>
  );
}
