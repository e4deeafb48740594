import { render, screen } from '@testing-library/react-native';

import { Portrait } from './Portrait';
import { PORTRAIT_PRESETS } from './portraitPresets';

jest.unmock('react-native-svg');

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(PORTRAIT_PRESETS))(
  'the native SVG library accepts the %s portrait',
  (preset) => {
    const warn = jest.spyOn(console, 'warn');

    render(<Portrait preset={preset} />);

    expect(screen.UNSAFE_getAllByType('RNSVGPath')).not.toHaveLength(0);
    expect(warn).not.toHaveBeenCalled();
  },
);
