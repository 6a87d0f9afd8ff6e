import { z } from 'zod';

// React Native's URL class accepts any string, so `z.url()` would check nothing.
const httpsUrlSchema = z
  .string()
  .regex(/^https:\/\/[^\s/]\S*$/, 'Expected an https:// URL');

/** The shape of release.config.json. */
export const releaseConfigSchema = z.object({
  apiBaseUrl: httpsUrlSchema,
  subscriptionProductId: z.string().min(1),
  appleServicesId: z.string().min(1),
  appleRedirectUri: httpsUrlSchema,
});
export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;
