import { screen } from '@testing-library/react-native';

import { createUser } from '../../dev/fakeApi/samples';
import { createGuestEnvironment, fillField, pressControl } from '../../dev/testing/forms';
import { createSignedInEnvironment } from '../../dev/testing/launch';
import { renderApp } from '../../dev/testing/renderApp';

// The library's own mock makes these plain views; names make them visible in the tree.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
}));

/** A modal is a separate window, so a container outside it does not move its fields. */
function findKeyboardContainer(field) {
  let ancestor = field.parent;
  while (ancestor && !/^(KeyboardA|Modal$)/.test(String(ancestor.type))) {
    ancestor = ancestor.parent;
  }
  return ancestor?.type;
}

async function openSettings() {
  await renderApp(await createSignedInEnvironment());
  await pressControl('Settings');
}

const FORMS = {
  'Sign-in': async () => renderApp(await createGuestEnvironment()),
  'Password reset': async () => {
    await renderApp(await createGuestEnvironment());
    await fillField('Email', 'member@example.com');
    await pressControl('Forgot password?');
    await pressControl('Send code');
  },
  'Profile Setup': async () =>
    renderApp(await createSignedInEnvironment({ user: createUser({ birthYear: null }) })),
  'Edit Profile': async () => {
    await openSettings();
    await pressControl(/^Edit profile/);
  },
  'Delete my data': async () => {
    await openSettings();
    await pressControl('Delete my data');
  },
  Coach: async () => {
    await renderApp(await createSignedInEnvironment());
    await pressControl('Coach', 'tab');
  },
};

test.each(Object.keys(FORMS))('the fields of %s move clear of the keyboard', async (name) => {
  await FORMS[name]();

  const fields = screen.UNSAFE_root.findAll((node) => node.type === 'TextInput');

  expect(fields).not.toHaveLength(0);
  fields.forEach((field) => expect(findKeyboardContainer(field)).toMatch(/^KeyboardA/));
});
