import {isSwitchOn, setSwitch} from '../switches.js';

export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export const createSection = (title, ...children) =>
  createElement('section', {}, createElement('h2', {}, title), ...children);

export function createSwitch(name, label) {
  const onchange = event => setSwitch(name, event.target.checked);
  return createElement(
    'label',
    {},
    createElement('input', {
      type: 'checkbox',
      checked: isSwitchOn(name),
      onchange,
    }),
    label,
  );
}
