/** The files through which iOS and Android learn that the firm's app may use this domain's passkeys. */
import * as z from 'zod';
import { route, type Route } from '@/backend/core/route';

const strings = z.array(z.string());

export const associationRoutes: Route[] = [
  route({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'The iOS apps in APPLE_APP_IDS',
    access: 'public',
    reply: z.object({ webcredentials: z.object({ apps: strings }) }),
    handle: async ({ ctx }) => ({ webcredentials: { apps: ctx.config.appleAppIds } }),
  }),
  route({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'The Android app in ANDROID_PACKAGE and ANDROID_CERT_SHA256',
    access: 'public',
    reply: z.array(
      z.object({
        relation: strings,
        target: z.object({ namespace: z.string(), package_name: z.string(), sha256_cert_fingerprints: strings }),
      }),
    ),
    async handle({ ctx: { config } }) {
      if (!config.androidPackage) return [];
      const target = {
        namespace: 'android_app',
        package_name: config.androidPackage,
        sha256_cert_fingerprints: config.androidCertSha256.map((fingerprint) => fingerprint.toUpperCase()),
      };
      const relation = ['handle_all_urls', 'get_login_creds'].map((name) => `delegate_permission/common.${name}`);
      return [{ relation, target }];
    },
  }),
];
