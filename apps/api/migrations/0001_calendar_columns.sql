ALTER TABLE "records" ADD COLUMN "due_date" date;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "series_id" uuid;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "occurrence_index" integer;--> statement-breakpoint
UPDATE "records" SET
	"due_date" = ("payload" ->> 'dueDate')::date,
	"series_id" = CASE WHEN "entity" = 'task' THEN ("payload" ->> 'seriesId')::uuid END,
	"occurrence_index" = CASE WHEN "entity" = 'task' THEN ("payload" ->> 'occurrenceIndex')::integer END
WHERE "entity" IN ('task', 'subTask') AND NOT "is_deleted";--> statement-breakpoint
CREATE INDEX "records_due_date_index" ON "records" USING btree ("account_id","due_date") WHERE "records"."due_date" is not null;--> statement-breakpoint
CREATE INDEX "records_series_index" ON "records" USING btree ("account_id","series_id","occurrence_index") WHERE "records"."series_id" is not null;