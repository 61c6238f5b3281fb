import { z } from 'zod';
import { projectSchema } from '../../core/project';
import { reelSpecSchema } from '../../core/reel/spec';

const fileSchema = z.object({
  spec: reelSpecSchema,
  target: z.object({ uri: z.string(), name: z.string() }),
});

/** All that an export needs, as plain data, so that it can be stored and begun again. */
export const exportOrderSchema = z.object({
  /** Also the id of its record, which only a project's export has. */
  id: z.string(),
  subject: z.enum(['project', 'reel']),
  /** The project or the saved reel. Each has one export at a time. */
  subjectId: z.string(),
  /** The subject's. */
  name: z.string(),
  /** As they were when it was asked for: later edits do not reach it. */
  projects: z.tuple([projectSchema], projectSchema).readonly(),
  /** One reel, or one for each rally. */
  files: z.tuple([fileSchema], fileSchema).readonly(),
  createdAt: z.int(),
});
export type ExportOrder = z.infer<typeof exportOrderSchema>;
export type OrderedFile = ExportOrder['files'][0];
