import { act, fireEvent, screen } from '@testing-library/react-native';

import { writeAccountValue } from '../../src/services/accountStorage';
import type { FakeState } from '../fakeApi/state';
import { createEnvironment } from './launch';

/** As `createEnvironment`, for a guest who has accepted the disclaimer: it opens on Sign-in. */
export async function createGuestEnvironment(state: Partial<FakeState> = {}) {
  const environment = await createEnvironment(state);
  await writeAccountValue(environment.phone.device.keyValueStorage, 'disclaimerAccepted', true);
  return environment;
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
