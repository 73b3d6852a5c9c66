import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';

const VARIABLE_GROUPS = [
  ['APPLE_BUNDLE_ID', 'APPLE_APP_ID', 'APPLE_ROOT_CERTIFICATE_FILE'],
  ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'],
];

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

function parseServiceAccountKey(fileContent) {
  const key = serviceAccountKeySchema.parse(JSON.parse(fileContent));
  return {
    email: key.client_email,
    privateKey: createPrivateKey(key.private_key),
    tokenUrl: key.token_uri,
  };
}

/** Returns a schema that replaces a path with the parsed content of its file. */
const createFileSchema = (description, parseContent) =>
  z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      // The value is not quoted, because it may be a pasted private key.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });

function requireCompleteGroups(variables, context) {
  for (const names of VARIABLE_GROUPS) {
    const presentName = names.find((name) => variables[name]);
    const missingNames = presentName ? names.filter((name) => !variables[name]) : [];
    for (const name of missingNames) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `is required with ${presentName}`,
      });
    }
  }
}

export const billingConfigSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    APPLE_APP_ID: z.coerce.number('must be the numeric Apple ID of the app').int().positive(),
    APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
      'X.509 certificate',
      (fileContent) => new X509Certificate(fileContent),
    ),
    GOOGLE_PLAY_PACKAGE_NAME: z.string(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema(
      'service account key in JSON',
      parseServiceAccountKey,
    ),
  })
  .partial()
  .superRefine(requireCompleteGroups);
