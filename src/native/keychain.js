import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.yolkasa.session';

export const keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  writeSecret: secret =>
    setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteSecret: () => resetGenericPassword({service}),
};
