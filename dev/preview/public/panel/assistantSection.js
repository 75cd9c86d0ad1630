import {createElement, createSection, createSwitch} from './elements.js';

export const createAssistantSection = ({hasSpeechServer}) =>
  createSection(
    'Assistant',
    createSwitch('denyMicrophone', 'Deny the microphone'),
    createElement(
      'p',
      {},
      hasSpeechServer
        ? 'Recordings go to the speech server at SPEECH_URL.'
        : 'No SPEECH_URL is set, so a stand-in hears every recording as one fixed sentence. Typed commands use the real parser.',
    ),
  );
