import type { CSSProperties, ReactElement } from 'react';

import { colors, fonts, radii, sizes } from '../../src/config/theme';
import type { TimePickerViewProps } from '../../src/device/types';

const INPUT_STYLE: CSSProperties = {
  height: sizes.touchTarget,
  padding: '0 14px',
  border: 0,
  borderRadius: radii.small,
  background: colors.control,
  color: colors.text,
  font: `15px ${fonts.bold}`,
};

export function TimePickerView({ label, value, onChange }: TimePickerViewProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
