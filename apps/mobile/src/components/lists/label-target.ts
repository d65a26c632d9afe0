import type { Label } from '@/lib/labels/resolve-names';

export type LabelEntity = 'category' | 'tag';

/** A stored category or tag. Only a category has an icon. */
export type LabelTarget = { entity: LabelEntity; label: Label & { icon?: string } };
