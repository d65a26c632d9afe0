import type { Category } from '@fernday/core/records';
import { use } from 'react';

import { LabelsContext } from '@/lib/labels/LabelsProvider';

export function useCategories(): Category[] {
  return use(LabelsContext).categories;
}
