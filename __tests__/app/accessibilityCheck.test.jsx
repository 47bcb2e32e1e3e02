import { render, screen } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';

import { findInaccessibleControls } from '../support/accessibility';

test.each([
  ['a button without a role', 1, <Pressable aria-label="Close" />],
  ['a button without a label', 1, <Pressable role="button" />],
  ['pressable text without a role', 1, <Text onPress={jest.fn()}>Terms</Text>],
  ['a text field without a label', 1, <TextInput />],
  ['a switch without a label', 1, <Switch />],
  ['a labelled button', 0, <Pressable role="button" aria-label="Close" />],
  ['a labelled text field', 0, <TextInput aria-label="Name" />],
])('for %s, the check reports %i control', (_name, controlCount, element) => {
  render(element);

  const controls = findInaccessibleControls(screen.UNSAFE_root);
  screen.unmount();

  expect(controls).toHaveLength(controlCount);
});
