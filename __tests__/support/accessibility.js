import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

const isControl = ({ type, props }) =>
  typeof type === 'string' &&
  props.accessible !== false &&
  (['TextInput', 'RCTSwitch', 'AndroidSwitch'].includes(type) ||
    Boolean(props.onClick ?? props.onPress));

const getTextContent = node =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

const getLabel = element =>
  element.props.accessibilityLabel ??
  element.props['aria-label'] ??
  getTextContent(element);

// React Native has no role for a text field.
const hasRole = ({ type, props }) =>
  type === 'TextInput' || Boolean(props.accessibilityRole ?? props.role);

const describeControl = element => {
  const ancestorNames = [];
  for (let node = element.parent; node; node = node.parent) {
    ancestorNames.push(node.type.displayName ?? node.type.name);
  }
  const ancestry = ancestorNames.filter(Boolean).slice(0, 6).join(' < ');
  return `${element.type} "${getLabel(element)}" in ${ancestry}`;
};

/** Describes each visible control under `root` that lacks a role or a label. */
export const findInaccessibleControls = root =>
  root
    .findAll(isControl)
    .filter(element => !isHiddenFromAccessibility(element))
    .filter(element => !hasRole(element) || !getLabel(element).trim())
    .map(describeControl);

const getRenderedRoot = () => {
  try {
    return screen.toJSON() && screen.UNSAFE_root;
  } catch {
    // `screen` throws when the test has not called render().
    return null;
  }
};

/** Runs after every test. Call it also for a state that a test only passes through. */
export const expectAccessibleControls = () => {
  const root = getRenderedRoot();
  const controls = root ? findInaccessibleControls(root) : [];
  if (controls.length > 0) {
    throw new Error(
      `Controls without an accessibility role or label:\n${controls.join('\n')}`,
    );
  }
};
