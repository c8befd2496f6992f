import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { serveDemoProvider } from './demo/serve';
import { connectProvider, type LoyaltyProvider } from './provider';

const NEEDED = [
  'LOYALTY_CLIENT_ID',
  'LOYALTY_CLIENT_SECRET',
  'LOYALTY_API_URL',
  'LOYALTY_REWARDS_URL',
  'PUBLIC_URL',
] as const;

/** The configured provider; else the demo, with the sample region or on request; else none. */
export async function chooseProvider(
  app: FastifyInstance,
  { config, db, region }: Services,
): Promise<LoyaltyProvider | null> {
  if (!config.LOYALTY_ISSUER)
    return (config.LOYALTY_DEMO ?? region.isSample) ? serveDemoProvider(app, db) : null;
  const [clientId, clientSecret, apiUrl, rewardsUrl] = NEEDED.map((name) => {
    const value = config[name];
    if (!value) throw new Error(`${name} must be set when LOYALTY_ISSUER is`);
    return value;
  });
  return connectProvider(
    { issuer: config.LOYALTY_ISSUER, clientId, clientSecret, apiUrl, rewardsUrl },
    app.log,
  );
}
