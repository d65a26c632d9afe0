import { createDeferredComponent } from '@/deferred/load';

export default createDeferredComponent((module) => module.PlanScreen);
