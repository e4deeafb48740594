import {
  Children,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { PagerViewProps } from '../../src/device/types';

const SCROLLER_STYLE: CSSProperties = {
  flex: 1,
  display: 'flex',
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
};
const PAGE_STYLE: CSSProperties = {
  flex: '0 0 100%',
  minWidth: 0,
  display: 'grid',
  gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)',
  scrollSnapAlign: 'start',
};

export function PagerView({ ref, onPageChange, style, children }: PagerViewProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    setPage: (index) =>
      scroller.current?.scrollTo({
        left: index * scroller.current.clientWidth,
        behavior: 'smooth',
      }),
  }));
  return (
    <View style={style}>
      <div
        ref={scroller}
        tabIndex={0}
        style={SCROLLER_STYLE}
        onScroll={({ currentTarget }) =>
          onPageChange(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
        }
      >
        {Children.map(children, (page) => (
          <div style={PAGE_STYLE}>{page}</div>
        ))}
      </div>
    </View>
  );
}
