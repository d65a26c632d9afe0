import type { Tag } from '@fernday/core/records';
import { use } from 'react';

import { LabelsContext } from '@/lib/labels/LabelsProvider';

export function useTags(): Tag[] {
  return use(LabelsContext).tags;
}
