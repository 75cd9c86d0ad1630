export default {
  status: {
    synced: 'Synced',
    sending: 'Sending',
    offline: 'Offline',
    needsAttention: 'Needs attention',
  },
  downloading: 'Downloading your books',
  storageUnreadable:
    "The phone's storage could not be read. Nothing has been lost.",
};
