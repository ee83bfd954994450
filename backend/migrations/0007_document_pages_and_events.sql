CREATE TABLE "document_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "document_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"upload_id" uuid NOT NULL,
	"action" text NOT NULL,
	"author_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checklist_assignments" ADD COLUMN "reminded_on" date;--> statement-breakpoint
ALTER TABLE "checklists" ADD COLUMN "for_new_hires" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "document_files" ADD COLUMN "more_upload_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "document_events" ADD CONSTRAINT "document_events_upload_id_document_files_upload_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."document_files"("upload_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "document_events_by_file" ON "document_events" USING btree ("upload_id");--> statement-breakpoint
CREATE INDEX "document_requests_by_item" ON "document_requests" USING btree ("item_id","has_files");--> statement-breakpoint
INSERT INTO "document_events" ("upload_id", "action", "author_id", "at")
SELECT "upload_id", "state", "reviewer_id", "reviewed_at" FROM "document_files" WHERE "reviewer_id" IS NOT NULL;--> statement-breakpoint
-- A file that expired before its review stayed "submitted" when another was sent.
UPDATE "document_files" AS earlier SET "state" = 'replaced'
WHERE "state" = 'submitted' AND EXISTS (
  SELECT FROM "document_files" AS later WHERE later."request_id" = earlier."request_id" AND later."sequence" > earlier."sequence"
);--> statement-breakpoint
-- A request now expires with the renewal under review, even if the file before it is valid for longer.
UPDATE "document_requests" AS request SET "valid_through" = file."expires_on"
FROM "document_files" AS file WHERE file."upload_id" = request."upload_id" AND request."state" = 'submitted';--> statement-breakpoint
ALTER TABLE "document_files" DROP COLUMN "reviewer_id";--> statement-breakpoint
ALTER TABLE "document_files" DROP COLUMN "reviewed_at";