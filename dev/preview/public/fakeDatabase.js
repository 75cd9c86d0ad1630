// The IndexedDB database in which the app's frame keeps the fake API's state, and which the panel can delete.
export const FAKE_DATABASE_NAME = 'yolkasa-fake-api';
