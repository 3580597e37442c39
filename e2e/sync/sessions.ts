import {
  requestPairingCode,
  requestSignInMessage,
} from '../../dev/demo/apiCaller';
import { getLinkToken } from '../../dev/demo/inboxClient';
import {
  pairDevice,
  signInWithProof,
} from '../../src/services/session/sessionActions';
import { environment } from '../support/environment';
import { SimulatedPhone } from './SimulatedPhone';

export async function signInPhone(phone, email) {
  const token = getLinkToken(await requestSignInMessage(environment, email));
  await signInWithProof(phone.services, { token });
  await phone.syncChanges();
}

export async function createSignedInPhone(email) {
  const phone = await new SimulatedPhone().launchApp();
  await signInPhone(phone, email);
  return phone;
}

export async function createPairedPhone(person) {
  const phone = await new SimulatedPhone().launchApp();
  await pairDevice(
    phone.services,
    await requestPairingCode(person.team.owner, person.id),
  );
  await phone.syncChanges();
  return phone;
}
