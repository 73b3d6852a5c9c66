import * as z from 'zod';

export const billingConfigSchema = z.object({});
