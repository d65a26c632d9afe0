import type { z } from 'zod';

import { entitySchemas, type templateItemSchema } from './entities';

export type Entity = keyof typeof entitySchemas;
export const ENTITIES = Object.keys(entitySchemas) as Entity[];

export type Envelope = { id: string; updatedAt: number; deletedAt: number | null };
export type Fields<E extends Entity> = z.output<(typeof entitySchemas)[E]>;
/** `Fields` in which those with a default are optional. */
export type FieldsInput<E extends Entity> = z.input<(typeof entitySchemas)[E]>;
export type EntityRecord<E extends Entity> = Envelope & Fields<E>;

export type Task = EntityRecord<'task'> & Omit<Fields<'completion'>, 'completedTime'>;
export type SubTask = EntityRecord<'subTask'>;
export type Attachment = EntityRecord<'attachment'>;
export type Category = EntityRecord<'category'>;
export type Tag = EntityRecord<'tag'>;
export type RepeatRule = EntityRecord<'repeatRule'>;
export type Reminder = EntityRecord<'reminder'>;
export type Template = EntityRecord<'template'>;
export type TemplateItem = z.output<typeof templateItemSchema>;
export type ReplacedEdit = EntityRecord<'replacedEdit'>;

export function isEntity(name: string): name is Entity {
  return Object.hasOwn(entitySchemas, name);
}

/** Validates and sanitizes `input`, applies defaults and drops unknown keys. Throws `ZodError`. */
export function parseFields<E extends Entity>(entity: E, input: unknown): Fields<E> {
  return entitySchemas[entity].parse(input) as Fields<E>;
}
