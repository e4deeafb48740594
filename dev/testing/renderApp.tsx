import { act, render } from '@testing-library/react-native';

import { App } from '../../App';
import type { TestEnvironment } from './launch';

/** Renders the whole app. To restart it, call `screen.unmount()` and then this again. */
export async function renderApp({ phone, api }: TestEnvironment) {
  render(<App device={phone.device} connection={api.connection} />);
  await act(async () => {});
}
