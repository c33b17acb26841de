import { Refusal } from '@tikir/core/contract/refusal';
import type { IdentityGateway } from '@tikir/server/gateways/identity';
import { OWNERS } from './logins';

export const fakeIdentity: IdentityGateway = {
  providers: ['google', 'apple'],
  async verify(_provider, { identityToken }) {
    const name = OWNERS.get(identityToken);
    if (!name) throw new Refusal('identity_rejected');
    return { subject: identityToken, name, clientId: 'app.tikir.dev' };
  },
};
