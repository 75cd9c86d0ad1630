import {createSection, createSwitch} from './elements.js';

export const createConnectionSection = () =>
  createSection('Connection', createSwitch('offline', 'Offline'));
