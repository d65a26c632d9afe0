export { AttachmentThumbnail } from '@/components/attachments/AttachmentThumbnail';
