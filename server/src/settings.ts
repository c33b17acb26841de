import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const commaSeparated = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((part) => part.trim())
      .filter(Boolean),
  );

const privateKey = z.string().transform((text, context) => {
  try {
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue({ code: 'custom', message: 'Give the whole text of the .p8 file.' });
    return z.NEVER;
  }
});

const APPLE_KEY = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('Set it to the address of a PostgreSQL database.')
      .regex(/^postgres(ql)?:\/\//, 'It must start with postgres://.'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    PUBLIC_URL: z.url().optional(),
    TRUSTED_PROXIES: commaSeparated,
    GOOGLE_CLIENT_IDS: commaSeparated,
    APPLE_CLIENT_IDS: commaSeparated,
    APPLE_TEAM_ID: z.string().trim().optional(),
    APPLE_KEY_ID: z.string().trim().optional(),
    APPLE_PRIVATE_KEY: privateKey.optional(),
    TELEGRAM_BOT_TOKEN: z.string().optional(),
    TELEGRAM_BOT_USERNAME: z
      .string()
      .transform((name) => name.trim().replace(/^@/, ''))
      .optional(),
    TELEGRAM_WEBHOOK_SECRET: z
      .string()
      .regex(/^[\w-]{16,256}$/, 'Use 16 to 256 letters, digits, _ or -.')
      .optional(),
  })
  .superRefine((settings, context) => {
    if (!APPLE_KEY.some((name) => settings[name])) return;
    for (const missing of APPLE_KEY.filter((name) => !settings[name])) {
      context.addIssue({ code: 'custom', path: [missing], message: "Apple's key needs it." });
    }
  })
  .superRefine((settings, context) => {
    if (!settings.TELEGRAM_BOT_TOKEN) return;
    for (const name of [
      'TELEGRAM_BOT_USERNAME',
      'TELEGRAM_WEBHOOK_SECRET',
      'PUBLIC_URL',
    ] as const) {
      if (settings[name]) continue;
      context.addIssue({ code: 'custom', path: [name], message: 'The Telegram bot needs it.' });
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Checks the environment. A setting left blank counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`These settings need mending (see .env.example):\n${problems.join('\n')}`);
}
