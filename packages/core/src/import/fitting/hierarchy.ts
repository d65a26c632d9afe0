import type { SourceTask } from '../source-task';
import type { Steps } from '../steps';

/** A top-level task with all its descendants, depth first. */
export type TaskTree = { root: SourceTask; descendants: SourceTask[] };

type ChildIndex = Map<SourceTask, SourceTask[]>;

// Iterative, because a file can nest tasks more deeply than the call stack allows.
function collectTree(root: SourceTask, children: ChildIndex, visited: Set<SourceTask>): TaskTree {
  const descendants: SourceTask[] = [];
  const stack = [root];
  for (let task = stack.pop(); task; task = stack.pop()) {
    visited.add(task);
    if (task !== root) descendants.push(task);
    for (const child of children.get(task)?.toReversed() ?? []) {
      if (visited.has(child)) continue;
      if (task !== root) child.adjustments.push('deepSubTask');
      stack.push(child);
    }
  }
  return { root, descendants };
}

/** Puts each task in exactly one tree, also when its parent is missing or is its own descendant. */
export function* buildTaskTrees(tasks: SourceTask[]): Steps<TaskTree[]> {
  const tasksById = new Map<string, SourceTask>();
  for (const task of tasks) {
    if (task.id && !tasksById.has(task.id)) tasksById.set(task.id, task);
    yield;
  }

  const roots: SourceTask[] = [];
  const children: ChildIndex = new Map();
  for (const task of tasks) {
    const parent = tasksById.get(task.parentId);
    if (!parent) roots.push(task);
    else if (children.has(parent)) children.get(parent)?.push(task);
    else children.set(parent, [task]);
    yield;
  }

  const trees: TaskTree[] = [];
  const visited = new Set<SourceTask>();
  // A parent that no root reaches is in or below a cycle.
  for (const task of [...roots, ...children.keys()]) {
    if (visited.has(task)) continue;
    if (task.parentId) task.adjustments.push('missingParent');
    trees.push(collectTree(task, children, visited));
    yield;
  }
  return trees;
}
