export default {open: 'Talk to the assistant'};
