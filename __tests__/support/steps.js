import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for an enabled control with that name and role, and presses the topmost one. */
export const pressControl = async (name, role) => {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync.press(controls.at(-1));
};

export const pressButton = name => pressControl(name, 'button');

export const getInput = label => screen.getByLabelText(label);

export const fillInput = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** `textsByLabel` maps each field's label to the text to enter. */
export const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillInput(label, text);
  }
};

export const expectText = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
