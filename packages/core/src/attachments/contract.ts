import { z } from 'zod';

import { idSchema } from '../records';

/** `POST /attachments?id=` takes the file as the multipart field of this name. */
export const UPLOAD_FIELD_NAME = 'file';

/** `remoteId` equals the attachment's id. `remoteUrl` requires the owner's session. */
export const uploadResponseSchema = z.object({ remoteId: idSchema, remoteUrl: z.string() });
export type UploadResponse = z.output<typeof uploadResponseSchema>;

/** `GET /attachments` */
export const remoteFileListSchema = z.object({ remoteIds: z.array(idSchema) });
