import type { ProviderFlows } from './device';

export const providerFlows: ProviderFlows = {};
