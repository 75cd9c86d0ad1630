import AssistantScreen from './AssistantScreen';

export default {Assistant: AssistantScreen};
