import {createSampleFirm} from '../../support/sampleRecords.js';
import {signUpOwner} from '../../support/testClient.js';
import {setUpTestServer, TODAY} from '../../support/testServer.js';
import {startPhone} from './phone.js';

/** Returns {send, createFirm}. A firm's `owner` is an API client, which stands for any other phone. */
export function setUpFirms() {
  const {send} = setUpTestServer();
  async function createFirm({now} = {}) {
    const owner = await signUpOwner(send);
    const firm = await createSampleFirm(owner, TODAY);
    return {...firm, owner, phone: await startPhone(owner, {send, now})};
  }
  return {send, createFirm};
}
