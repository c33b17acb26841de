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
