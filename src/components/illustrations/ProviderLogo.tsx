import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Schemas } from '../../types/api';

const LOGO_SIZE = 20;

const DRAWINGS: Record<Schemas['IdentityProvider'], ReactElement> = {
  apple: (
    <G fill="#000000">
      <Path d="M12.3 7C13.6 7 14.8 5.8 16.9 5.8C18.6 5.8 20.2 6.6 21.2 8.1A5.1 5.1 0 0 0 21.9 17.3C20.9 20 18.7 23.5 16.4 23.5C14.8 23.5 14.2 22.5 12.4 22.5C10.6 22.5 9.9 23.5 8.4 23.5C5.6 23.5 2.3 18 2.3 13.1C2.3 8.3 5.3 5.8 8.2 5.8C9.9 5.8 11.2 7 12.3 7Z" />
      <Path d="M12 5.5C11.8 2.8 14 .3 16.8 .1C17 2.9 14.7 5.6 12 5.5Z" />
    </G>
  ),
  google: (
    <G fill="none" strokeWidth={4.4}>
      <Path stroke="#EA4335" d="M18.3 5.4A9.1 9.1 0 0 0 3.9 7.9" />
      <Path stroke="#FBBC05" d="M3.9 7.9A9.1 9.1 0 0 0 3.9 16.1" />
      <Path stroke="#34A853" d="M3.9 16.1A9.1 9.1 0 0 0 17.8 19" />
      <Path stroke="#4285F4" d="M17.8 19A9.1 9.1 0 0 0 21.1 12.2H12" />
    </G>
  ),
};

export function ProviderLogo({ name }: { name: Schemas['IdentityProvider'] }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 24 24">
        {DRAWINGS[name]}
      </Svg>
    </View>
  );
}
