import { render, screen } from '@testing-library/react-native';

import { Portrait } from './Portrait';
import { PORTRAIT_PRESETS } from './portraitPresets';
import { StyleIllustration } from './styles/StyleIllustration';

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

test.each(['high-fade', 'box-braids', 'curly-bob', 'full-beard', 'cat-eye-frames'])(
  'the native SVG library accepts the %s style',
  (styleId) => {
    const warn = jest.spyOn(console, 'warn');

    render(<StyleIllustration styleId={styleId} style={null} />);

    expect(screen.UNSAFE_getAllByType('RNSVGPath')).not.toHaveLength(0);
    expect(warn).not.toHaveBeenCalled();
  },
);
